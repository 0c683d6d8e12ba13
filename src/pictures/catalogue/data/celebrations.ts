export const celebrations = `
birthday | Birthday party cake | birthday-cake | birthday, bday, birthday party/cake, happy birthday, blow out candles, sing happy birthday, birthday candles
party | Party | party-popper | celebration, celebrate, ?pass parcel, ?musical chairs/statues/bumps, party games, ?pin tail on donkey, pinata, goody/goodie/party bag
present | Present or gift | wrapped-gift | open/wrap/unwrap presents, =presents, secret santa
disco | Disco | mirror-ball | prom, school disco/dance
fireworks | Fireworks | | new year, bonfire night, fourth/4th of july, firework display
sparkler | Sparkler | |
flowers | Bunch of flowers | bouquet | bouquet, ?mother day, florist
wedding | Wedding | |
christmas | Christmas tree | christmas-tree | xmas, decorate tree, advent, nativity, ?stocking, hang stocking
santa | Santa Claus | santa-claus | father christmas, santa grotto
halloween | Halloween pumpkin | jack-o-lantern | pumpkin, trick or treat/treating
ghost | Ghost | |
diwali | Diwali lamp | diya-lamp | diya, deepavali
hanukkah | Hanukkah menorah | menorah | chanukah, menorah
eid | Eid or Ramadan | star-and-crescent | iftar, suhoor, islam, quran
lantern | Red lantern | red-paper-lantern | lantern, chinese/lunar new year
red-envelope | Red envelope | |
mooncake | Mooncake | moon-cake | mid autumn festival
pray | Pray | folded-hands | prayer, say prayers/grace, bedtime prayers, salah, salat, namaz, dua, fajr, maghrib, isha, blessing, worship, =grace, ?wudu, morning/evening prayer, =devotions
prayer-beads | Prayer beads | | rosary, tasbih
church | Church | | =mass, sunday school, chapel, cathedral, baptism, christening
mosque | Mosque | | masjid, madrasa, jummah
kaaba | Kaaba | | hajj, umrah, mecca
synagogue | Synagogue | | shul, hebrew school, bar/bat mitzvah
temple | Temple | hindu-temple | mandir, puja, =temple
om | Om symbol | | hinduism, !om
gurdwara | Sikh khanda | khanda | sikh, vaisakhi
cross | Christian cross | latin-cross | bible, bible study, jesus, communion
star-of-david | Star of David | | shabbat, passover, torah
dharma-wheel | Dharma wheel | wheel-of-dharma | buddhism, vesak
religion | Place of worship | place-of-worship | =re, religious education/studies
peace | Dove of peace | dove | =peace, =dove
`;
