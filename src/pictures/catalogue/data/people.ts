export const people = `
mum | Mum or mom | woman | ~mum, ~mom, ~mummy, ~mommy, ~mother, ~mama, ~mam, ~mammy, ~momma, ~woman, ~stepmum, ~stepmom, mum/mom/mummy/mommy house
dad | Dad or father | man | ~dad, ~daddy, ~father, ~papa, ~dada, ~man, ~stepdad, dad/daddy house
brother | Brother | boy | ~brother, ~bro, ~stepbrother, ~baby brother, ~sibling
sister | Sister | girl | ~sister, ~sis, ~sissy, ~stepsister, ~baby sister
baby | Baby | | ~baby, ~newborn, feed/change/hold/rock baby, change baby nappy/diaper
grandma | Grandma or grandmother | old-woman | ~grandma, ~grandmother, ~granny, ~gran, ~nan, ~nana, ~nanna, ~nanny, ~grammy, ~gramma, ~nonna, ~oma, ~abuela, ~grandparents, ~mimi, ~meemaw, grandma/granny/gran/nan/nana/nanna/nanny/grandparents/grandmother house/place/home, sleepover at nan/nana/grandma/granny, ~nanan, ~grandmama, ~grannie, ~nonny, ~gigi, ~bubbe, ~yiayia, ~nani, ~dadi
grandpa | Grandpa or grandfather | old-man | ~grandpa, ~grandfather, ~grandad, ~granddad, ~gramps, ~grampa, ~pops, ~opa, ~abuelo, ~papaw, grandpa/grandad/granddad/grandfather house/place/home
aunt | Aunt | woman-curly-hair | ~aunt, ~auntie, ~aunty
uncle | Uncle | man-beard | ~uncle
cousin | Cousin | child | ~cousin, cousin house
woman-in-headscarf | Woman in a headscarf | woman-with-headscarf | hijab, headscarf
man-in-turban | Man in a turban | man-wearing-turban | turban
adult | Grown-up or adult | person | ~adult, ~grown up, ~grownup, ~carer, ~caregiver, ~babysitter, ~sitter, support/key/social worker, ~parent, ~respite, ~pa, ~mentor, ~au pair, foster carer
people | People or family | busts-in-silhouette | ~people, ~family, visitors, guests, ~meeting, team meeting, ?=standup, family time, =visitor, =socialise, =socialize, support group, stand up meeting, too many people, crowded, crowd, staff meeting, !team
teacher | Teacher | woman-teacher | ~teacher, teaching assistant, =ta, =aide, ~tutor, headteacher, principal, =substitute, supply teacher, parents evening, parent teacher conference
chef | Chef | cook | ?dinner/lunch lady
police-officer | Police officer | | police, policeman, policewoman
firefighter | Firefighter | | fireman
farmer | Farmer | |
builder | Builder | construction-worker | construction worker
mechanic | Mechanic | | !garage, car service, ?oil change, ?mot
pilot | Pilot | | =pilot
scientist | Scientist | |
artist | Artist | |
singer | Singer | |
astronaut | Astronaut | |
office-worker | Office worker | | ~boss, ~manager, ~colleague, ?job coach
factory-worker | Factory worker | | ?welder
judge | Judge | | =judge
detective | Detective | |
`;
