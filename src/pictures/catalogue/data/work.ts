export const work = `
work | Work briefcase | briefcase | go/leave/travel/back/off to/for work, =start work, =at work, =job, =shift, work experience, interview, briefcase, ?volunteering, clock in/out, job search/application, apply for jobs, ?cv, ?=resume, =working, internship, =placement, wfh, work from home, get to work, work shift
office | Office | office-building | ~office, workplace
desktop | Desktop computer | desktop-computer | =monitor, log on/in/off, login, =desktop
typing | Computer keyboard | keyboard | touch typing, keyboarding
computer-mouse | Computer mouse | |
printer | Printer | | =print, printing, photocopy, photocopying, ^print, print label/ticket/form/homework, print out/off
email | Email | e-mail | e mail, inbox, check/answer/send/read/write emails, ^email
letter | Letter or mail | envelope | =letter, =mail, =post, envelope, open/check/get/collect mail/post, ?~birthday/christmas card
postbox | Postbox or mailbox | | post/mail letter, letterbox, post box
post-office | Post office | |
parcel | Parcel or package | package | =delivery, =box, cardboard box, pack orders/boxes
shelves | Stack shop shelves | object | stack/restock/fill shelves, stock shelves, restock, stock take, shelf stacking, face up shelves, stock/restock pantry/cupboard, ~pantry, ?~cupboard
calendar | Calendar | spiral-calendar | ~appointment, planner, =date, days of week, =weekend, plan day/week, =today, =tomorrow, book appointment, check diary/calendar, =month, ~calendar, calendar time
checklist | Checklist or schedule | clipboard | ~list, to do list, todo, timetable, clipboard, check schedule, shopping/grocery list, agenda, =plan, meal plan, check list/timetable/plan, =routine, visual schedule/timetable, make list, review goals, =priorities, write shopping list, write list, ~schedule, rota, roster, work rota/schedule, first then, now and next, now next board, job/chore chart/list, planner check
notepad | Notepad | spiral-notepad | take notes
reminder | Reminder pin | pushpin | ~reminder, noticeboard, bulletin board, drawing pins
paperclip | Paperclip | | ?stationery
filing-cabinet | Filing cabinet | file-cabinet | ?=admin
presentation | Chart or presentation | bar-chart | presentation, graph, spreadsheet
newspaper | Newspaper | | =news, read news/newspaper/paper, paper round
money | Money | dollar-banknote | cash, pocket money, allowance, budget, budgeting, wages, payday, count money, money skills, =savings, =finances, lunch/dinner money, ?get/count/check change
euros | Euro notes | euro-banknote | euros
pounds | Pound notes | pound-banknote | !pounds
coin | Coin | | piggy bank
bank-card | Pay by card | credit-card | ~pay, credit/debit/bank card, checkout, check out, =till, cashier, oyster/metro/travel/gift/library card, tap/swipe/insert card, contactless, apple pay, scan card, pay driver/fare, cash register
bills | Bill or receipt | receipt | bills, pay bills/rent, invoice, taxes, =rent, pay bill, =bill, pay water/gas/electric/electricity/phone/internet bill, council tax
wallet | Purse or wallet | purse |
bank | Bank | | banking
cash-machine | Cash machine or ATM | atm-sign | cashpoint
id-card | ID card or badge | identification-card | =id, lanyard, id badge, name tag/badge, name card, ~badge
label | Label or price tag | | =label, price/clothes/luggage tag/label, price items, pricing, scratchy/itchy label/tag, label boxes, tag/label at/in back
stopwatch | Stopwatch | | pomodoro
wifi | Wi-Fi | wireless | wifi
vote | Vote | ballot-box-with-ballot | voting, election, ?school council
fire-drill | Fire drill extinguisher | fire-extinguisher | fire drill/alarm/extinguisher/safety, smoke alarm
`;
