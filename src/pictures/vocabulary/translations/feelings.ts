/** key | Spanish | French | German | Portuguese */
export const FEELINGS = `
happy | feliz, =contento, =contenta, alegre | content, contente, heureux, heureuse, joie, joyeux, joyeuse | glücklich, fröhlich, froh | feliz, contente, alegre
sad | triste, llorar | triste, pleurer | traurig, weinen | triste, chorar
angry | enfadado, enfadada, enojado, enojada, rabia, furioso, rabieta, berrinche, frustrado, enfadar, enojar | colère, fâché, fâchée, énervé, frustré, énerver, fâcher | wütend, wut, =sauer, wutanfall, zornig, ärgern | zangado, zangada, =bravo, raiva, brava, irritado, irritada, birra
scared | miedo, asustado, asustada | peur | angst, ängstlich | medo, assustado, assustada
worried | preocupado, preocupada, nervioso, nerviosa | inquiet, inquiète, stressé | besorgt, sorgen, nervös | preocupado, preocupada, ansioso, ansiosa
tired | cansado, cansada, sueño | fatigué, fatiguée | müde | cansado, cansada, sono
bored | aburrido, aburrida, aburrimiento, aburro | ennui, ennuie, ennuyer | langweilig, langeweile, gelangweilt | entediado, entediada, tédio
calm | =tranquilo, =tranquila, ~calma, calmar | ~calme, calmer | =ruhig, beruhigen | =calmo, ~calma, acalmar
excited | emocionado, emocionada | excité, excitée | aufgeregt | animado, animada, entusiasmado
silly | hacer tonterías/muecas, payasadas | faire pitre/grimaces | albern, quatsch machen | fazer caretas/palhaçadas, brincalhão
proud | orgulloso, orgullosa | fier, fière | stolz | orgulhoso, orgulhosa
surprised | sorprendido, sorprendida, =sorpresa | surpris, =surprise | überrascht, =überraschung | surpreso, =surpresa
confused | confundido, confundida, no entiendo | confus, comprends pas, ne comprends pas | verwirrt, verstehe nicht | confuso, confusa, não entendo
embarrassed | vergüenza, avergonzado, avergonzada, tímido, tímida | gêné, gênée, timide, honte | verlegen, schüchtern, peinlich | vergonha, envergonhado, envergonhada, tímido, tímida
too-loud | ruido, tapar/taparse oídos/orejas | bruit, trop fort, boucher oreilles | =laut, lärm, ohren zuhalten | barulho, tapar/tampar ouvidos/orelhas
feel-sick | enfermo, enferma, malito, vomitar, dolor de barriga/tripa, mareado | malade, vomir, mal au ventre, nausée | krank, übel, bauchweh, bauchschmerzen, erbrechen | doente, enjoado, vomitar, dor de barriga
hurt | dolor, duele, pupa, daño | =mal, douleur, bobo, mal à/au/aux | schmerzen, weh, aua, kopfschmerzen, kopfweh, wehtun, tut weh | dor, dói, dodói, machucado
hungry | hambre | faim | hunger, hungrig | fome
feel-hot | calor | =chaud | =heiß | calor
feel-cold | =frío | =froid | =kalt | =frio
love | amor, te quiero, =corazón | amour, je t'aime, =cœur | =liebe, =herz, hab dich lieb | amor, te amo, =coração
`;
