/** key | Spanish | French | German | Portuguese */
export const HEALTH = `
take-medicine | medicina, medicamento, jarabe, medicación, =gotas, antibiótico, paracetamol, ibuprofeno, dalsy, apiretal, melatonina, remedio, gotas en oídos/nariz | médicament, sirop, =gouttes, doliprane, antibiotique, =traitement, mélatonine, médoc, gouttes dans oreilles/nez | medizin, medikament, =tropfen, hustensaft, fiebersaft, antibiotikum, nasenspray, melatonin, medis | remédio, medicamento, xarope, =gotas, gotinhas, medicação, antibiótico, melatonina, gotas no/nos nariz/ouvido
pill | pastilla, vitaminas, píldora | comprimé, pilule, vitamines, cachet, gélule | tablette, pille, vitamine, tabletten | comprimido, vitaminas, pílula
inhaler | inhalador, ventolín, aerosol, nebulizador | inhalateur, ventoline | inhalator, inhalieren, asthmaspray | inalador, bombinha, inalação, nebulização, aerossol
doctor | médico, médica, doctor, doctora, pediatra, neurólogo, neuropediatra, psiquiatra, otorrino, centro de salud, ambulatorio | médecin, docteur, pédiatre, neurologue, neuropédiatre, pédopsychiatre, orl, visite médicale | arzt, ärztin, kinderarzt, doktor, kinderärztin, hausarzt, hno, arztpraxis, spz | médico, médica, pediatra, doutor, doutora, neurologista, neuropediatra, psiquiatra, otorrino, posto/centro de saúde
nurse | enfermera, enfermero | infirmière, infirmier | krankenschwester, krankenpfleger | enfermeira, enfermeiro
stethoscope | estetoscopio, auscultar | stéthoscope | stethoskop, abhören | estetoscópio
blood-pressure | tensiómetro, tomar/medir tensión/presión, tensión/presión arterial | tensiomètre, prendre/mesurer tension, tension artérielle | blutdruck, blutdruck messen, blutdruckmessen | medir pressão/tensão, pressão/tensão arterial, aferir pressão
hospital | hospital, urgencias | hôpital, urgences | krankenhaus, klinik | hospital, pronto-socorro
pharmacy | ~farmacia | ~pharmacie | ~apotheke | ~farmácia
dentist | dentista, ortodoncista, odontólogo | dentiste, orthodontiste | zahnarzt, zahnärztin, kieferorthopäde | dentista, ortodontista
braces | brackets, frenillos, ortodoncia, aparato dental | appareil dentaire, bagues dentaires | zahnspange, feste spange/zahnspange, brackets | aparelho dentário/ortodôntico/fixo, aparelho dos dentes
retainer | retenedor, alineadores, férula dental, poner/ponerse/quitar/quitarse aparato dental | gouttière dentaire, appareil amovible, mettre/enlever appareil dentaire, aligneurs | lose spange/zahnspange, retainer, spangendose, zahnspange einsetzen/rausnehmen | aparelho móvel, contenção dentária, alinhadores
open-wide | abrir boca | ouvrir/ouvre bouche | mund auf/aufmachen/öffnen | abrir boca
waiting-room | sala de espera | salle d'attente | wartezimmer | sala de espera
reception | =recepción | =réception | rezeption, =anmeldung | =recepção, =receção
take-temperature | =temperatura, fiebre | =température, fièvre | fieber, =temperatur, fieber messen | =temperatura, febre, medir febre/temperatura
thermometer | termómetro | thermomètre | thermometer, fieberthermometer | termômetro
weigh | =pesar, báscula, pesarse | peser, =balance | =wiegen, waage | =pesar, balança
measure-height | medir altura/estatura, =estatura, !medirse | toise, mesurer taille, se mesurer | größe messen, körpergröße, messlatte | medir altura, =altura
injection | vacuna, inyección, pinchazo, insulina, vacuna de gripe, análisis | vaccin, piqûre, vaccination, insuline | impfung, spritze, impfen, insulin | vacina, injeção, insulina, vacina da gripe
blood-test | análisis de sangre, sacar sangre, analítica | prise de sang | blutabnahme, blut abnehmen, bluttest | exame de sangue, tirar/colher sangue, análises ao sangue
blood-drop | glucemia, medir azúcar/glucosa | glycémie | blutzucker, blutzucker messen | glicemia, medir glicose
plaster | tirita, curita, venda, vendaje | pansement, bandage | pflaster, verband | curativo, =penso, band-aid, esparadrapo
ice-pack | bolsa de hielo, compresa fría | poche de glace/froid | kühlpack, kühlakku, eisbeutel | bolsa/saco de gelo, compressa fria
x-ray | radiografía, rayos x | radiographie | röntgen | raio-x, radiografia
scan | resonancia, resonancia magnética, tac | irm, =scanner | mrt, kernspin | ressonância, ressonância magnética, tomografia
eye-test | revisión de vista, oculista, oftalmólogo | test de vue, ophtalmo, ophtalmologue, opticien | sehtest, augenarzt, optiker | exame de vista, oftalmologista, oculista
eye-drops | colirio, gotas en/para ojos | collyre, gouttes dans/pour yeux | augentropfen | colírio, gotas nos olhos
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
