export const feelings = `
happy | Happy or smiling | scene | glad, smile, cheerful, joy, joyful, feel good/great/fine, laugh, pleased, 😀, 😊, 🙂, 😃, 😄, 😁, =good mood, cheer up, =funny, hopeful, playful, amused, delighted
sad | Sad or crying | scene | cry, unhappy, upset, tears, lonely, feel down/blue/bad, disappointed, 😢, 😭, ☹, 🙁, 😞, miss mum/mom/dad/you, =sadness, i miss, missing mum/mom/dad/mummy/mommy/daddy/home, homesick, left out, gloomy, hurt feelings, not happy/okay/ok, miserable, glum, tearful, teary
angry | Frustrated, angry or mad | scene | feel cross, furious, frustrated, annoyed, grumpy, anger, irritated, rage, 😠, 😡, meltdown, =mad, =furious, =tantrum, !cross, am/get/getting cross, im cross, impatient, grouchy, cranky, moody, irritable
scared | Scared or afraid | scene | frightened, fear, scary, terrified, panic, 😨, 😱, panicky
worried | Nervous, worried or anxious | scene | worry, nervous, anxiety, stressed, uneasy, overwhelmed, 😟, 😰, butterflies in tummy
tired | Tired or sleepy | scene | yawn, exhausted, worn out, low energy, drained, 🥱
bored | Bored | scene | boredom, =boring, fed up, nothing to do
calm | Calm or meditating | scene | ~calm, calm down/body, relaxed, peaceful, =content, 😌, =ready to learn, =i am safe, feel safe, feel ok/okay/better, =settled, settle down, meditate, meditation, mindfulness, mindful minute/moment, guided meditation/relaxation, headspace, calm app, grounding, muscle relaxation, im okay/ok/fine, i am okay/ok/fine, =cosy, =cozy, !fine, =focused, feel focused
excited | Excited | scene | exciting, thrilled, 🤩, energetic, hyper
silly | Silly | scene | ~silly, goofy, feel silly, silly face/faces, funny face/faces, giggly, wacky, 🤪, 😜, 😛, 😝
proud | Proud | scene | proud, pride, confident, i did it
surprised | Surprised | scene | surprise, shocked, amazed, 😮, 😲
confused | Confused | scene | puzzled, unsure, not sure, dont understand/know, do not understand/know, 😕
embarrassed | Embarrassed or shy | scene | embarrassed, shy, embarrassing, ashamed, blush, awkward, bashful, 😳
too-loud | Too loud, cover ears | scene | loud, noisy, =noise, cover ears, hands over/on ears, too much noise, ears hurt, sensory overload, noise hurts
feel-sick | Feel sick or ill | scene | sick, ill, poorly, unwell, nausea, nauseous, tummy/stomach/belly ache/hurts, tummyache, stomachache, vomit, throw up, not/dont feel/feeling well, not well, 🤢, 🤒, tummy/stomach/belly funny, tummy/stomach/belly feels funny/bad
hurt | Hurt or in pain | scene | pain, ouch, ow, sore, owie, boo boo, ouchie, injured, painful, headache, ache, 🤕, =it hurts, hurting, =bump, =graze, migraine, cramps, earache, backache
hungry | Hungry | scene | starving, hunger, peckish
feel-hot | Feel hot | scene | =hot, too hot, sweaty, too warm, 🥵, body hot
feel-cold | Feel cold | scene | =cold, too cold, chilly, freezing, shiver, 🥶
love | Love heart | red-heart | =love, love you, =heart, kindness, be kind, valentine, valentines day, ?gratitude, =loved, feel loved, =kind, kind words, =friendly
broken-heart | Broken heart | | heartbroken, grief
`;
