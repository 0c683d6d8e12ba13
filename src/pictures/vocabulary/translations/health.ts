/** key | Spanish | French | German | Portuguese */
export const HEALTH = `
take-medicine | medicina, medicamento, jarabe, medicación, =gotas, antibiótico, paracetamol, ibuprofeno, dalsy, apiretal, melatonina, remedio, gotas en ojos/oídos/nariz, colirio | médicament, sirop, =gouttes, doliprane, antibiotique, =traitement, mélatonine, médoc, gouttes dans yeux/oreilles/nez, collyre | medizin, medikament, =tropfen, hustensaft, fiebersaft, antibiotikum, augentropfen, nasenspray, melatonin, medis | remédio, medicamento, xarope, =gotas, gotinhas, medicação, antibiótico, melatonina, colírio, gotas no/nos nariz/olhos/ouvido
pill | pastilla, vitaminas, farmacia, píldora | comprimé, pilule, vitamines, pharmacie, cachet, gélule | tablette, pille, vitamine, apotheke, tabletten | comprimido, vitaminas, farmácia, pílula
inhaler | inhalador, ventolín, aerosol, nebulizador | inhalateur, ventoline | inhalator, inhalieren, asthmaspray | inalador, bombinha, inalação, nebulização, aerossol
doctor | médico, médica, doctor, doctora, pediatra, neurólogo, neuropediatra, psiquiatra, otorrino, centro de salud, ambulatorio | médecin, docteur, pédiatre, neurologue, neuropédiatre, pédopsychiatre, orl, visite médicale | arzt, ärztin, kinderarzt, doktor, kinderärztin, hausarzt, hno, arztpraxis, spz | médico, médica, pediatra, doutor, doutora, neurologista, neuropediatra, psiquiatra, otorrino, posto/centro de saúde
nurse | enfermera, enfermero | infirmière, infirmier | krankenschwester, krankenpfleger | enfermeira, enfermeiro
stethoscope | estetoscopio, auscultar | stéthoscope | stethoskop, abhören | estetoscópio
blood-pressure | tensiómetro, tomar/medir tensión/presión, tensión/presión arterial | tensiomètre, prendre/mesurer tension, tension artérielle | blutdruck, blutdruck messen, blutdruckmessen | medir pressão/tensão, pressão/tensão arterial, aferir pressão
hospital | hospital, urgencias | hôpital, urgences | krankenhaus, klinik | hospital, pronto-socorro
dentist | dentista, ortodoncista, odontólogo | dentiste, orthodontiste | zahnarzt, zahnärztin, kieferorthopäde | dentista, ortodontista
braces | brackets, frenillos, ortodoncia, aparato dental | appareil dentaire, bagues dentaires | zahnspange, feste spange/zahnspange, brackets | aparelho dentário/ortodôntico/fixo, aparelho dos dentes
retainer | retenedor, alineadores, férula dental, poner/ponerse/quitar/quitarse aparato dental | gouttière dentaire, appareil amovible, mettre/enlever appareil dentaire, aligneurs | lose spange/zahnspange, retainer, spangendose, zahnspange einsetzen/rausnehmen | aparelho móvel, contenção dentária, alinhadores
open-wide | abrir boca | ouvrir/ouvre bouche | mund auf/aufmachen/öffnen | abrir boca
waiting-room | sala de espera | salle d'attente | wartezimmer | sala de espera
take-temperature | =temperatura, fiebre | =température, fièvre | fieber, =temperatur, fieber messen | =temperatura, febre, medir febre/temperatura
thermometer | termómetro | thermomètre | thermometer, fieberthermometer | termômetro
weigh | =pesar, báscula, pesarse | peser, =balance | =wiegen, waage | =pesar, balança
measure-height | medir altura/estatura, =estatura, !medirse | toise, mesurer taille, se mesurer | größe messen, körpergröße, messlatte | medir altura, =altura
injection | vacuna, inyección, análisis de sangre, sacar sangre, pinchazo, insulina, vacuna de gripe, análisis | vaccin, piqûre, prise de sang, vaccination, insuline | impfung, spritze, impfen, blut abnehmen, blutabnahme, insulin | vacina, injeção, exame de sangue, tirar sangue, insulina, colher sangue, vacina da gripe
plaster | tirita, curita, venda, vendaje | pansement, bandage | pflaster, verband | curativo, =penso, band-aid, esparadrapo
x-ray | radiografía, rayos x | radiographie | röntgen | raio-x, radiografia
eye-test | revisión de vista, oculista, oftalmólogo | test de vue, ophtalmo, ophtalmologue, opticien | sehtest, augenarzt, optiker | exame de vista, oftalmologista, oculista
ear | =oreja, =oído, lavar/limpiar orejas/oídos | =oreille, laver/nettoyer oreilles | =ohr, ohren waschen/putzen | =orelha, =ouvido, lavar/limpar orelhas/ouvidos
hearing-aid | audífono, implante coclear | appareil auditif, implant cochléaire, appareils auditifs | hörgerät | aparelho auditivo, implante coclear
feeding-tube | sonda gástrica, gastrostomía, alimentación/toma/comer por sonda | gastrostomie, sonde gastrique, nutrition entérale, alimentation par sonde | magensonde, sondieren, sondennahrung, ernährungssonde | gastrostomia, sonda gástrica, alimentação/dieta por/pela sonda
talk | ~hablar, logopeda, logopedia, terapia de/del lenguaje/habla, fonoaudiología, fonoaudióloga, audición y lenguaje, ~conversar | ~parler, orthophoniste, orthophonie, ~discuter, =ortho, logopède | ~sprechen, ~reden, logopädie, =logo, logopädin, logopäde, sprachtherapie, ~erzählen | ~falar, fono, fonoaudiologia, terapia da fala, fonoaudióloga, fonoaudiólogo, terapeuta da fala, ~conversar
occupational-therapy | terapia ocupacional, terapeuta ocupacional, motricidad/psicomotricidad fina | ergothérapie, ergo, ergothérapeute, motricité fine | ergotherapie, ergo, ergotherapeutin, ergotherapeut, feinmotorik | terapia ocupacional, terapeuta ocupacional, !to, motricidade/motora fina
physiotherapy | fisioterapia, fisio, fisioterapeuta, rehabilitación, terapia física | kiné, kinésithérapie, kinésithérapeute, rééducation, physio | physiotherapie, physio, krankengymnastik, physiotherapeutin, physiotherapeut | fisioterapia, fisio, fisioterapeuta
therapy-ball | pelota de pilates/yoga/terapia, fitball | ballon de gym/yoga/pilates, gros ballon | gymnastikball, sitzball, pezziball, therapieball | bola de pilates/ioga, bola suíça
use-talker | comunicador, pictogramas, pecs | caa, tablette de communication, pictogrammes, pecs | talker, pecs | comunicador, caa, pecs, prancha de comunicação
counselling | ~terapia, psicólogo, psicóloga, ~terapeuta, psicopedagoga, psicología, ~aba, atención temprana | ~thérapie, psychologue, psy, ~aba | ~therapie, psychologin, psychologe, ~therapeutin, frühförderung, ~aba | ~terapia, psicólogo, psicóloga, ~terapeuta, psicopedagoga, psicologia, ~aba
haircut | peluquería, cortar pelo, corte de pelo, peluquero, peluquera, barbería, cortar cabello, pelu | coiffeur, couper cheveux, coiffeuse, coupe de cheveux | friseur, frisör, haare schneiden, haarschnitt | cabeleireiro, barbeiro, cortar cabelo, cabeleireira, barbearia, corte de cabelo
wheelchair | silla de ruedas | fauteuil roulant | rollstuhl | cadeira de rodas
power-chair | silla eléctrica | fauteuil électrique | e-rollstuhl | cadeira elétrica/motorizada
crutch | muletas | béquilles | krücken | muletas
walking-frame | andador, caminador | déambulateur | rollator, gehhilfe, gehgestell, gehtrainer | andador, andarilho
ankle-braces | =férulas, órtesis, dafos | =attelles, orthèses | orthesen, fußorthesen, beinschienen | órteses, ortóteses, =talas
white-cane | bastón | canne blanche | blindenstock | bengala
prosthetic-leg | prótesis de pierna | prothèse de jambe | beinprothese | prótese da perna
prosthetic-arm | prótesis de brazo | prothèse de bras | armprothese | prótese do braço
germs | gérmenes, microbios | microbes | keime, bakterien | germes, micróbios
face-mask | mascarilla, cubrebocas, tapabocas, barbijo | =masque, masque chirurgical | mundschutz, =maske, atemschutzmaske | =máscara, máscara cirúrgica
nose | =nariz | =nez | =nase | =nariz
mouth | =boca | =bouche | =mund | =boca
tongue | sacar lengua | tirer langue | zunge | =língua
foot | !pie, !pies, lavar/secar pies | !pied, !pieds, laver/sécher pieds | !fuß, !füße, füße waschen | !pé, !pés, lavar/secar pés
leg | !pierna | !jambe | !bein | !perna
brain | cerebro | cerveau | gehirn | cérebro
lungs | pulmones | poumons | lunge | pulmões
`;
