import type { Grammar } from "../search/lexicon";
import { conjugations, declined, list, pairs } from "./grammar";

const LIGHT_VERBS = `ir vamos vou vai fazer faz faco colocar coloca botar meter tomar toma pegar
  apanhar usar ver dar ter tenho quero preciso estar estou esta sinto visitar preparar dizer
  mostrar levar trazer buscar entrar sair subir descer voltar chegar vir vem tirar guardar trocar
  mudar passar abrir fechar ligar desligar tocar terminar acabar comecar pedir encher esvaziar
  pendurar deixar limpar organizar separar conferir verificar revisar rever aprender treinar
  praticar provar experimentar descascar servir esquentar aquecer devolver entregar acompanhar
  cuidar lembrar tentar poder pode ficar continuar amarrar abotoar aplicar montar participar
  completar recolher juntar procurar cortar bater assinar escovar esfregar molhar segurar
  consertar pingar atar empurrar ensaiar sacudir chupar enfeitar embrulhar misturar mexer receber
  mandar enviar emprestar ganhar encontrar achar soltar largar retirar repor tem aproveitar`;

const TIMES = `hora horas horinha tempo momento agora hoje amanha manha tarde noite dia semana
  minuto minutos min segundos vez vezes cedo ja sempre segunda terca quarta quinta sexta feira
  sabado domingo dois duas tres quatro cinco seis sete oito nove dez onze doze quinze vinte
  trinta`;

const QUALITIES = `favor muito bem mais tudo eu voce gente que lhe devagar direitinho cuidado
  tambem aqui la grande livre especial quente forte escolar infantil semanal individual azul verde
  rosa bom boa pouquinho crianca devagarinho demais meio direito rapidinho calmamente corretamente
  menos bastante algum alguma como onde cima baixo perto normal autonomia`;

const ADJECTIVES = `pouco todo outro primeiro ultimo pequeno novo velho limpo sujo sozinho junto
  favorito preferido rapido curto comprido vermelho amarelo branco preto roxo fresco morno proprio
  direito esquerdo fundo sentado molhado seco cheio vazio bonito inteiro certo quieto quietinho
  carregado pronto gostoso fino`;

/** Nouns that say nothing beside another, as in "aula de piano". */
const WEAK_HEADS = `aula sessao consulta visita treino oficina atividade ensaio rotina pedaco
  fatia coisas caixa pote pacote grupo curso lugar sala cantinho exercicios ida volta chegada
  escolinha excursao saida entrada tampa gaiola turma estagio predio cabeca garganta barriga
  pescoco pernas bracos costas dedos joelhos lados verao primavera peca projeto corpo capa troca
  folha pagina`;

export const PORTUGUESE: Grammar = {
  determiners:
    list(`o a os as um uma uns umas meu minha meus minhas teu tua teus tuas seu sua seus suas
      nosso nossa esse essa este cada se me te`),
  reflexives: list("se me te"),
  joins: list("e ou mas entao and"),
  links: list(`ao aos de do da dos das em no na nos nas num numa com para pra pro por pelo pela
    ate sobre dentro debaixo embaixo entre atras`),
  compoundLinks: ["de"],
  ownerLinks: list("do da dos das"),
  putting: { verbs: list("colocar botar"), links: list("no na em sobre dentro debaixo embaixo") },
  particles: [],
  filler: [
    ...list([LIGHT_VERBS, TIMES, QUALITIES, WEAK_HEADS].join(" ")),
    ...declined(ADJECTIVES, "a os as"),
  ],
  negators: list("nao nunca sem nada nem proibido"),
  otherStep: list("depois antes durante quando enquanto apos"),
  intransitives: list("correr pular pula parar descansar balancar"),
  directions: [],
  slots: list("bloco mesa"),
  titles: list("sr sra dona dr dra tio tia"),
  names:
    list(`rosa sol lua leo alice ana arthur beatriz bernardo davi gabriel helena ines joao julia
      laura lucas maria mariana matilde miguel pedro rafael sofia tiago`),
  compoundHeads: [],
  compoundStarts: [],
  numberEndings: pairs(
    "s> es> oes>ao aes>ao is>l ns>m >s >es inho>o inha>a inhos>es inhos>os inhas>as inho>e zinho> zinha>",
  ),
  verbEndings:
    pairs(`ando>ar amos>ar am>ar a>ar o>ar e>ar que>car gue>gar endo>er emos>er e>er o>er a>er
      indo>ir e>ir o>ir a>ir`),
  irregularVerbs: conjugations(`fazer:faz,faca,faco ir:vou,vai,va,vamos colocar:poe,ponha,ponho
    vestir:vista,visto dormir:durma,durmo ler:le,leia,leio ver:ve,veja,vejo dar:dou sair:sai,saia
    subir:sobe pedir:peca pentear:penteia,penteie passear:passeia ouvir:ouca dizer:diz,diga`),
  // "Não esquecer" becomes a break, so that it negates nothing.
  respellings: [
    ...pairs("avô>avoo vovô>vovoo vô>vovoo cocô>cocoo cocó>cocoo pôr>colocar esquecer>, esqueça>,"),
    ["meia hora", "hora"],
    ["e meia", ""],
  ],
  headLast: false,
  verbLast: false,
};

export const PORTUGUESE_WITHOUT_PICTURE = `vinho, cerveja, fumar, saco de dormir, banho de sol,
  saco-cama, dente de alho, dança das cadeiras, batata quente, cortina do chuveiro, salgadinho,
  bolsa de água quente`;
