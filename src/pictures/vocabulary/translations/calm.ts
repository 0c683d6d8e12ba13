/** key | Spanish | French | German | Portuguese */
export const CALM = `
deep-breaths | respirar, respiración, tomar/coger aire, inspirar, oler flor | respirer, respiration, =souffler, inspirer, sentir fleur | atmen, durchatmen, einatmen, luft holen, atemübung, ausatmen | respirar, respiração, inspirar, puxar ar, cheirar flor
count-to-ten | =contar, contar hasta diez/10/cinco/5/tres/3/veinte/20 | ~compter | ~zählen | =contar, contar até dez/10/cinco/5/três/3/vinte/20
wear-headphones | cascos, orejeras, poner/ponte auriculares, cascos antirruido | casque antibruit, casque anti-bruit | gehörschutz, kopfhörer aufsetzen, lärmschutzkopfhörer, ohrenschützer | abafadores, usar/colocar fones, usar/colocar fones de ouvido, abafador de ruído
headphones | auriculares, audífonos | =casque, écouteurs | kopfhörer | fones, auscultadores, fones de ouvido
squeeze-ball | =apretar, apretar pelota, pelota antiestrés | balle antistress, balle anti-stress, presser balle, malaxer/serrer balle | stressball, ball drücken/kneten, knetball, wutball, igelball, knautschball | =apertar, apertar bola, bolinha antiestresse, apertar bolinha, amassar bolinha/bola
fidget-toy | fidget, juguete sensorial, juguete antiestrés, pop it | fidget, jouet antistress, pop it, hand spinner | fidget, zappelspielzeug, fidget spielzeug, pop it | fidget, brinquedo sensorial, pop it
chew-necklace | mordedor, collar mordedor, collar masticable | collier à mâcher/mordiller, collier de mastication, anneau de dentition | kaukette, beißkette, beißring, kauanhänger | mordedor, colar mordedor, colar de morder
chew-gum | chicle, mascar/masticar chicle | chewing-gum | kaugummi | chiclete, pastilha elástica
weighted-blanket | manta, cobija, frazada, manta de peso | couverture, couette, plaid, couverture lestée | decke, gewichtsdecke, bettdecke, kuscheldecke, zudecken | cobertor, manta, edredom, coberta, cobertor pesado
quiet-corner | rincón de calma, rincón tranquilo, zona de calma | coin calme, temps calme, coin tranquille/détente | ruheecke, kuschelecke, rückzugsort, ruheraum, leseecke | cantinho/canto da calma, cantinho do sossego
personal-space | espacio personal, necesito espacio | espace personnel, besoin d'espace | abstand halten, brauche abstand | espaço pessoal, preciso de espaço
take-break | descanso, descansar, ~pausa, relajar, relajación, relax | ~pause, reposer, repos, détente, détendre, relaxation, relaxer | ~pause, ausruhen, entspannen, entspannung, ruhezeit, ruhepause, auszeit, chillen | ~pausa, descansar, descanso, relaxar, relaxamento
beanbag | puf, puff | pouf, pouf poire | sitzsack | pufe, puff
stretch | =estirar, estiramientos, yoga, estirarse | étirer, étirements, yoga | dehnen, =strecken, yoga, kinderyoga, dehnübungen | alongar, alongamento, ioga, yoga, espreguiçar, =esticar
hug | abrazo, abrazar, mimos | câlin, embrasser | umarmung, umarmen, kuscheln, schmusen, knuddeln | abraço, abraçar, =colo, carinho
kiss | beso, besito | bisou | kuss, küsschen | beijo, beijinho
tickles | cosquillas, hacer cosquillas | chatouilles, guilis, chatouiller | kitzeln, durchkitzeln | cócegas, cosquinhas, fazer cócegas
cuddle-toy | abrazar peluche | câliner/serrer doudou | teddy kuscheln/drücken | abraçar ursinho/peluche
quiet-voice | ~silencio, voz baja, susurrar, hablar bajito/bajo, callar, guardar silencio | ~silence, chuchoter, chut, parler doucement/bas, en silence | ~leise, flüstern, leise sprechen/reden, =still, leise sein | ~silêncio, falar baixo, sussurrar, falar baixinho, voz baixa, fazer silêncio, em silêncio
close-eyes | cerrar/cierra ojos, meditar, meditación, mindfulness | fermer yeux, méditer, méditation | augen schließen/zu, meditieren, meditation, traumreise | fechar olhos, meditar, meditação
visual-timer | temporizador, timer | minuteur, timer, time timer | timer, time timer, eieruhr | temporizador, timer
sand-timer | reloj de arena | sablier | sanduhr | ampulheta
sensory-room | sala sensorial/multisensorial, integración/estimulación sensorial | salle sensorielle, snoezelen | snoezelraum, snoezelen, snoezelenraum | sala sensorial, integração sensorial
think | ~pensar | ~penser, réfléchir | nachdenken, ~denken | ~pensar
glitter | purpurina, brillantina | paillettes | glitzer | glitter, purpurina
feather | !pluma | !plume | !feder | !pena
volume-down | bajar volumen | baisser son/volume | leiser, leiser machen/stellen | baixar/abaixar/diminuir volume/som
volume-up | subir volumen | monter son/volume | lauter | aumentar volume/som
mute | silenciar | couper son | ton aus, stummschalten | silenciar
`;
