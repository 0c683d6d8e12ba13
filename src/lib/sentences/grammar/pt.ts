import type { WordLists } from "./lists";

export const pt: WordLists = {
  joins: {
    and: "e | e também",
    or: "ou | ou então",
    but: "mas",
    first: "primeiro | em primeiro lugar | para começar | agora | antes | antes de tudo",
    next: "segundo | terceiro | no fim/final",
    then: `depois | então | em seguida | a seguir | por fim/último | finalmente | mais tarde
      depois disso | logo depois | para terminar | daí`,
    after: "depois de/do/da/dos/das/que | só/logo depois de/do/da/dos/das/que | após",
    before: "antes de/do/da/dos/das/que",
    when: "quando | assim que | se você/eu/tu",
    until: "até que | enquanto não",
  },
  fixed: `mamãe/papai/mãe/pai/mamã/papá e papai/mamãe/pai/mãe/papá/mamã | vovó/avó e vovô/avô
    arroz e feijão | feijão e arroz | pão e manteiga/queijo | presunto/fiambre e queijo | sal e pimenta
    queijo e presunto/fiambre | leite e bolachas/biscoitos | garfo e faca | faca e garfo | e meia/meio
    água e sabão/sabonete | cortar/recortar e colar | frutas e legumes/verduras | enxaguar e cuspir
    pedra , papel e/ou tesoura | inspirar e expirar | beijos e abraços | dr/dra/sr/sra/prof/profa .`,
  leadIns: `tenho/tens/tem/temos que/de | precisamos/precisa/precisas de | vamos | devo/deve/devemos
    é hora de/do/da | está na hora de/do/da | você quer/prefere | queres | quer | prefere | preferes
    o que você quer/prefere | o que você quer comer/fazer/beber | escolha/escolhe/escolher entre
    posso/pode/podes/podemos | de/pela manhã | à noite/tarde | hoje | todo dia | todos os dias`,
  subjects: `eu | tu | você | ele | ela | nós | a gente | meu filho | minha filha | por favor | quero
    preciso/precisa/precisamos | vou/vai/vais`,
  offers: "escolha | escolhe | escolher | quero",
  tails: "por favor | etc | com | para | de",
  verbs: `se me lava lave escova escove põe pôr coloca coloque come coma bebe beba toma tome faz faça vai
    vá brinca brinque lê leia arruma arrume guarda guarde respira respire conta conte pede peça veste
    vista senta dorme durma sai calça espera seca janta almoça acorda`,
  verbEnding: /^(?!acucar|lugar|colher|mulher|escolar|celular)\w*(?:ar|er|ir)(?:-[smt]e)?$/,
  particles: "",
  activities: `almoço aula autocarro banheiro banho café cama carro casa creche dentes descanso dever
    escola história jantar lanche lição manhã música ônibus parque pijama piscina recreio sesta
    sobremesa soneca tablet tarefa televisão terapia tv xixi`,
  articles: "o a os as um uma uns umas",
  links: "meu minha teu tua seu sua ao à de do da dos das com em no na para pra pro por até se me",
  headings: `manhã tarde noite hoje segunda terça quarta quinta sexta sábado domingo passos coisas ideias
    plano lista escolha como visita`,
  titles: "rotina horário agenda opções escolhas",
  feelings: `sinto sente raiva bravo brava zangado zangada triste medo nervoso nervosa ansioso ansiosa
    frustrado frustrada barulho`,
  finished: "terminar terminares acabar acabares terminado",
  body: "mãos rosto cabelo dentes corpo pés",
  company: "com",
  denials: "nada sem",
  copulas: "é são",
  atTime: "[àa]s|pelas|das",
};
