export const feelings = `
happy | Happy | scene | glad, smile, cheerful, joy, joyful, feel good/great/fine, laugh, pleased, 😀, 😊, 🙂, 😃, 😄, 😁, =good mood, cheer up, =funny
sad | Sad | scene | cry, unhappy, upset, tears, lonely, feel down/blue/bad, disappointed, 😢, 😭, ☹, 🙁, 😞, miss mum/mom/dad/you, =sadness
angry | Angry or mad | scene | feel cross, furious, frustrated, annoyed, grumpy, anger, irritated, rage, 😠, 😡, meltdown, =mad, =furious, =tantrum, !cross, am/get/getting cross, im cross
scared | Scared or afraid | scene | frightened, fear, scary, terrified, panic, 😨, 😱
worried | Worried or anxious | scene | worry, nervous, anxiety, stressed, uneasy, overwhelmed, 😟, 😰, butterflies in tummy
tired | Tired or sleepy | scene | yawn, exhausted, worn out, low energy, drained, 🥱
bored | Bored | scene | boredom, =boring, fed up, nothing to do
calm | Calm | scene | ~calm, calm down/body, relaxed, peaceful, =content, 😌, =ready to learn, =i am safe, feel safe, feel ok/okay/better, =settled, settle down, meditate, meditation, mindfulness, mindful minute/moment, guided meditation/relaxation, headspace, calm app, grounding, muscle relaxation
excited | Excited | scene | exciting, thrilled, 🤩
silly | Silly | scene | ~silly, goofy, feel silly, silly face/faces, funny face/faces, giggly, wacky, 🤪, 😜, 😛, 😝
proud | Proud | scene | proud, pride, confident, i did it
surprised | Surprised | scene | surprise, shocked, amazed, 😮, 😲
confused | Confused | scene | puzzled, unsure, not sure, dont understand/know, do not understand/know, 😕
embarrassed | Embarrassed or shy | scene | embarrassed, shy, embarrassing, ashamed, blush, awkward, bashful, 😳
too-loud | Too loud, cover ears | scene | loud, noisy, =noise, cover ears, hands over/on ears, too much noise, ears hurt, sensory overload, noise hurts
feel-sick | Feel sick | scene | sick, ill, poorly, unwell, nausea, nauseous, tummy/stomach/belly ache/hurts, tummyache, stomachache, vomit, throw up, not/dont feel/feeling well, not well, 🤢, 🤒, tummy/stomach/belly funny, tummy/stomach/belly feels funny/bad
hurt | Hurt or in pain | scene | pain, ouch, ow, sore, owie, boo boo, ouchie, injured, painful, headache, ache, 🤕, =it hurts, hurting, =bump, =graze, migraine, cramps
hungry | Hungry | scene | starving, hunger, peckish
feel-hot | Feel hot | scene | =hot, too hot, sweaty, too warm, 🥵, body hot
feel-cold | Feel cold | scene | =cold, too cold, chilly, freezing, shiver, 🥶
love | Love heart | red-heart | =love, love you, =heart, kindness, be kind, valentine, valentines day, ?gratitude, ?kind words
broken-heart | Broken heart | | heartbroken, grief
`;
