export const talk = `
all-done | All done or finished | scene | ~finished, ~done, =finish, all done/finished/gone, =end, =complete, =completed, 🙌, work finished/done, finished box/basket
wait | Wait | scene | ~wait, be patient, hold on, wait turn, wait for turn, quiet/waiting hands, hands in lap, hang on, sit and wait, wait outside/here, wait inside/indoors
ask-help | Ask for help | scene | need/want/get help, help me/please, ask/tell/find/get teacher/adult/grownup, ask/tell/find/get grown up, help card, ask for support, =assistance, =stuck, ~helper, for help, !help, !helping, =help with work
take-turns | Take turns and share | scene | turn taking, my/your turn, =turn, share, sharing, =swap, share toys, whose turn, =turns
wave-goodbye | Wave goodbye | scene | goodbye, bye, bye bye, =wave, good bye, see you later/soon, say goodbye/bye, =farewell, wave bye
wave-hello | Wave hello | scene | 👋, hello, =hi, greet, greeting, say hi/hello, say good morning, =welcome, good afternoon, morning greeting
yes | Yes, thumbs up | thumbs-up | !yes, thumbs up, !ok, !okay, good job, well done, !good, !like, !yes please
no | No | cross-mark | !no, no thanks, no thank you, !wrong, =cancelled, =canceled
dislike | Thumbs down | thumbs-down | dislike, =dont like, yuck
stop | Stop sign | scene | =stop, =halt, 🛑
not-allowed | Not allowed | prohibited | forbidden, =not available
no-entry | No entry | | keep out, do not enter
tick | Tick or check mark | check-mark-button | checkmark, =correct, tick/check off, !tick, tick box
more | More | plus | !more, =want more, !plus, ask for more, =more please
less | Less | minus | !less, !minus
again | Again | counterclockwise-arrows-button | !again, =repeat, try again, ?change of plan, ?schedule change
next | Next | right-arrow | !next, !then, !right, transition, move on, turn right, switch/change activity/activities, =next activity
back | Back | left-arrow | !back, !left, !go back, turn left
arrow-up | Up arrow | up-arrow |
arrow-down | Down arrow | down-arrow | !down
start | Start | play-button | !start, !go, !begin, ready steady/set go
pause | Pause | pause-button | =pause
question | Question mark | red-question-mark | !what, !why, =mystery, !question
information | Information sign | | information/info/help desk, visitor centre/center, !information
important | Exclamation mark | red-exclamation-mark | !important, !oops
warning | Warning | | danger, =careful, caution, =warning
choose | Point to choose | scene | =choose, =choice, =point, make choice, =pick one, =decide, =choosing, choice board, ☝️
thank-you | Please and thank you | scene | !please, thank you, =thanks, =manners, 🤲, say please, say thank you, say thanks, thank driver/teacher/doctor/dentist, =thankful, =grateful
clap | Clap hands | clapping-hands | applause
high-five | High five | scene | hi five, high 5, fist bump, !hand, ✋
gentle-hands | Gentle hands | scene | kind/safe/nice/soft hands, be gentle, hands to self/yourself/myself, hands not for hitting, hands are not for hitting, 👐
handshake | Shake hands | | say sorry, =sorry, apologise, apologize
sign-language | Sign language | love-you-gesture | makaton, bsl, asl, =signing, sign class, sign more/please/finished/help
look | Look with your eyes | eyes | =look, =eyes, good looking, eyes on teacher/me, eye contact, =looking, eyes on speaker/board, ?look away, things i/you can see, things i/you see
speech-bubble | Speech bubble | speech-balloon | !message
star | Reward star or token | | =star, gold star, ~reward, ~token, =prize, earn star, =points, treasure/prize box, pick/choose prize, prize bin, dojo points, class points, merit, merits
sticker-chart | Sticker reward chart | object | sticker, reward/star/token chart/board, =chart, sticker reward, behavior/behaviour chart, point sheet
`;
