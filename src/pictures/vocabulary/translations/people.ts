/** key | Spanish | French | German | Portuguese */
export const PEOPLE = `
mum | ~mamá, ~madre, ~mami, casa de mamá | ~maman, ~mère | ~mama, ~mutter, ~mami | ~mãe, ~mamãe, ~mamã, casa da mãe/mamãe
dad | ~papá, ~papa, ~padre, casa de papá | ~papa, ~père | ~papa, ~vater, ~papi | ~pai, ~papai, ~papá, casa do pai/papai
brother | ~hermano, ~hermanito, recoger al hermano | ~frère | ~bruder, ~geschwister | ~irmão, ~irmãozinho
sister | ~hermana, ~hermanita, recoger a hermana | ~sœur | ~schwester | ~irmã, ~irmãzinha
baby | ~bebé | ~bébé | ~baby | ~bebê, ~neném
grandma | ~abuela, ~abuelos, ~yaya, casa de abuela/abuelos, ~abuelita, ~abu | ~mamie, ~grand-mère, ~grands-parents, ~mémé, ~mamy | ~oma, ~großmutter, ~großeltern, ~omi | ~avó, ~vovó, casa da avó/vovó, ~vó, ~avós
grandpa | ~abuelo, casa del abuelo, ~abuelito, ~yayo | ~papi, ~papy, ~grand-père, ~pépé | ~opa, ~großvater, ~opi | ~avô, ~vovô, casa do avô/vovô
aunt | ~tía, casa de tía | ~tante, ~tata | ~tante | ~tia, casa da tia
uncle | ~tío, casa de tíos, casa del tío | ~oncle, ~tonton | ~onkel | ~tio, casa do tio, casa dos tios
cousin | ~primo, ~prima, casa de primos/prima, casa del primo | ~cousin, ~cousine | ~cousin, ~cousine | ~primo, ~prima, casa do primo, casa da prima, casa dos primos
adult | ~niñera, ~canguro, ~cuidadora | ~nounou, ~baby-sitter | ~tagesmutter, ~babysitter | ~babá, ~cuidadora
people | ~familia, ~padres | ~famille, ~parents | ~familie, ~eltern | ~família, ~pais
teacher | ~maestra, ~maestro, ~profesora, ~profe, ~profesor, ~seño, ~tutora | ~maîtresse, ~maître, ~professeur, ~prof, ~enseignante, ~atsem, ~aesh | ~lehrerin, ~lehrer, ~erzieherin, ~erzieher, ~schulbegleitung | ~professora, ~professor, ~prof, ~educadora
chef | cocinero | cuisinier | köchin | cozinheiro
police-officer | policía | policier, police | polizei, polizist | polícia, policial
firefighter | bombero | pompier | feuerwehr, feuerwehrmann | bombeiro
farmer | granjero | fermier | bauer | agricultor, fazendeiro
builder | albañil | maçon | bauarbeiter | pedreiro
mechanic | mecánico | mécanicien, garagiste | mechaniker | mecânico
pilot | piloto | pilote | pilot | piloto
scientist | científico | scientifique | forscher | cientista
artist | artista | artiste | künstler | artista
singer | cantante | chanteur | sänger | cantor
astronaut | astronauta | astronaute | astronaut | astronauta
detective | detective | détective | detektiv | detetive
`;
