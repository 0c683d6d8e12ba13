/** key | Spanish | French | German | Portuguese */
export const WORK = `
work | al trabajo | au travail | zur arbeit, arbeiten gehen | ao/pro trabalho, para trabalho
office | oficina | | büro | escritório
typing | mecanografía, teclear | clavier | tastatur, =tippen | digitar, digitação
computer-mouse | ratón del ordenador | souris d'ordinateur | computermaus | mouse
printer | impresora, imprimir | imprimante, imprimer | drucker, ausdrucken | impressora, imprimir
email | correo electrónico, email | mail, e-mail, courriel | e-mail, mail | e-mail, email
letter | =carta, =correo, =sello, a por correo, recoger correo | courrier, =lettre, enveloppe, =timbre | brief, =post, briefmarke | =carta, envelope, =selo
postbox | buzón | boîte aux lettres | briefkasten | caixa de/do correio
post-office | correos | =poste, bureau de poste | postamt, zur post | correios
parcel | !paquete, recoger/enviar paquete | colis | paket, päckchen | encomenda
shelves | reponer estantes/estanterías | mise en rayon, remplir rayons | regale auffüllen/einräumen | repor prateleiras
calendar | calendario, =fecha | calendrier, =date | kalender, datum | calendário, =data
checklist | ~lista, lista de compra, horario, agenda visual | ~liste, liste de/des courses, emploi du temps, planning | ~liste, einkaufsliste, einkaufszettel, stundenplan, ~plan, checkliste | ~lista, lista de compras, horário, quadro de rotina
notepad | bloc de notas | bloc-notes | notizblock | bloco de notas
reminder | recordatorio | pense-bête | erinnerung | lembrete
paperclip | clip | =trombone | büroklammer | clipe
presentation | presentación, exposición oral | exposé, présentation | referat, präsentation | =apresentação
newspaper | periódico, noticias, revista | =journal, magazine | zeitung, zeitschrift | jornal, revista
money | dinero, =paga, hucha, alcancía | argent, argent de poche, tirelire | geld, taschengeld, sparschwein, spardose | dinheiro, mesada, cofrinho, mealheiro
coin | moneda | monnaie | münze | moeda
bank-card | ~pagar, tarjeta de crédito, pagar en caja | ~payer, carte bancaire/bleue, passer à caisse, passer en caisse | ~bezahlen, kasse, bankkarte | ~pagar, cartão de crédito, pagar no caixa
bills | factura, recibo | facture, ticket de caisse | rechnung, kassenbon | fatura, boleto, recibo
wallet | monedero, billetera, =cartera | porte-monnaie, portefeuille | geldbeutel, portemonnaie, geldbörse | =carteira
bank | =banco | banque | =bank, sparkasse | =banco
cash-machine | cajero, cajero automático | =distributeur | geldautomat, geld abheben | caixa eletrônico, multibanco
id-card | dni | carte d'identité, badge | ausweis | crachá, cartão de cidadão
stopwatch | cronómetro | chronomètre | stoppuhr | cronômetro
wifi | wifi | wifi | wlan | wifi
vote | votar | voter | wahllokal | votar
fire-drill | alarma/simulacro de incendio, simulacro, extintor | alarme/exercice incendie, extincteur | feueralarm, probealarm, feuerlöscher | alarme/simulado de incêndio, extintor
`;
