/** key | Spanish | French | German | Portuguese */
export const BASICS = `
number-0 | !cero | !zéro | !null | !zero
number-1 | !uno | !un | !eins | !um
number-2 | !dos | !deux | !zwei | !dois
number-3 | !tres | !trois | !drei | !três
number-4 | !cuatro | !quatre | !vier | !quatro
number-5 | !cinco | !cinq | !fünf | !cinco
number-6 | !seis | !six | !sechs | !seis
number-7 | !siete | !sept | !sieben | !sete
number-8 | !ocho | !huit | !acht | !oito
number-9 | !nueve | !neuf | !neun | !nove
number-10 | !diez | !dix | !zehn | !dez
red | !rojo | !rouge | !rot | !vermelho
orange-colour | color naranja | couleur orange | farbe orange | cor de laranja
yellow | !amarillo | !jaune | !gelb | !amarelo
green | !verde | !vert | !grün | !verde
blue | !azul | !bleu | !blau | !azul
purple | !morado | !violet | !lila | !roxo
brown | !marrón | !marron | !braun | !marrom, !castanho
black | !negro | !noir | !schwarz | !preto
white | !blanco | !blanc | !weiß | !branco
multiply | tablas de multiplicar, multiplicar, multiplicaciones, repasar/estudiar tablas | tables de multiplication, multiplications, réviser/apprendre tables | einmaleins | tabuada, multiplicação
divide | divisiones | divisions | division | divisão
`;
