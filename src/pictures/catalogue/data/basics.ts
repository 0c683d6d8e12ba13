export const basics = `
number-0 | Number zero | keycap-0 | !0, !zero
number-1 | Number one | keycap-1 | !1, !one, !first
number-2 | Number two | keycap-2 | !2, !two
number-3 | Number three | keycap-3 | !3, !three
number-4 | Number four | keycap-4 | !4, !four
number-5 | Number five | keycap-5 | !5, !five
number-6 | Number six | keycap-6 | !6, !six
number-7 | Number seven | keycap-7 | !7, !seven
number-8 | Number eight | keycap-8 | !8, !eight
number-9 | Number nine | keycap-9 | !9, !nine
number-10 | Number ten | keycap-10 | !10, !ten
red | Red circle | red-circle | !red, red zone
orange-colour | Orange colour | orange-circle | orange color
yellow | Yellow circle | yellow-circle | !yellow, yellow zone
green | Green circle | green-circle | !green, green zone
blue | Blue circle | blue-circle | !blue, blue zone
purple | Purple circle | purple-circle | !purple
brown | Brown circle | brown-circle | !brown
black | Black circle | black-circle | !black
white | White circle | white-circle | !white
multiply | Multiply | | multiplication, =multiply
divide | Divide | | division, =divide
equals | Equals | heavy-equals-sign | !same, =equals
`;
