id: r-0416
title: Beef Jerky
summary: Peppery, smoky strips of lean beef dried in an ordinary oven.
categories: [snacks]
cuisine: american
course: snack
meals: [snack]
alsoCalled: [dried beef, oven jerky]
standsInFor: [sweet packaged jerky]
servings: 10
serving: about 30 g of dried strips
minutes: { handsOn: 25, total: 850 }
keeps: { fridgeDays: 14, freezes: true, advice: "It has no curing salt, so keep it sealed in the fridge and take out a day's worth at a time." }
pan: 2 rimmed baking sheets with racks
ingredients:
  - { food: beef-top-round, amount: 750, unit: g, prep: all fat trimmed }
  - { food: tamari, amount: 100, unit: ml, eaten: 0.6 }
  - { food: vinegar-cider, amount: 2, unit: tbsp, eaten: 0.6 }
  - { food: paprika-smoked, amount: 2, unit: tsp }
  - { food: black-pepper, amount: 2, unit: tsp, prep: coarsely ground }
  - { food: garlic-powder, amount: 1, unit: tsp }
  - { food: onion-powder, amount: 1, unit: tsp }
steps:
  - text: Freeze the beef for 1 hour to firm it, then slice into strips 5 mm (¼ in) thick. Cut across the grain for an easier chew.
    uses: [beef-top-round]
  - text: Mix the tamari, vinegar, paprika, pepper, garlic powder and onion powder. Work it through the strips and refrigerate for 8 hours.
    uses: [tamari, vinegar-cider, paprika-smoked, black-pepper, garlic-powder, onion-powder]
  - text: Heat the oven to 150°C (300°F). Put the beef and marinade in a covered dish and bake for 35 to 45 minutes, stirring twice, until the strips reach 71°C (160°F). Drying alone does not make them safe.
  - text: Lower the oven to 80°C (175°F). Discard the marinade, pat the strips dry and arrange them on the racks without touching.
  - text: Dry for 3 to 4 hours, turning once and opening the door now and then to let out moisture. A cooled strip should bend and fray without snapping.
picture:
  vessel: parchment
  layout: sheaf
  main: jerky x18
  table: walnut
  cloth: none
