id: r-0363
title: Sage Breakfast Sausage Patties
summary: Juicy pork patties seasoned with fresh sage, black pepper and a little heat.
categories: [breakfast, pork]
cuisine: american
course: breakfast
meals: [breakfast]
alsoCalled: [homemade breakfast sausage, country sausage]
servings: 4
serving: 2 patties
minutes: { handsOn: 28, total: 28 }
keeps: { fridgeDays: 3, freezes: true, advice: "Freeze them cooked or raw, with parchment between, and thaw overnight in the fridge." }
pan: 30 cm (12 in) skillet
ingredients:
  - { food: sage-fresh, amount: 2, unit: tbsp, prep: finely chopped }
  - { food: thyme-dried, amount: 0.5, unit: tsp }
  - { food: salt, amount: 0.75, unit: tsp }
  - { food: black-pepper, amount: 0.75, unit: tsp }
  - { food: red-pepper-flakes, amount: 0.25, unit: tsp }
  - { food: nutmeg, amount: 1, unit: pinch }
  - { food: water, amount: 2, unit: tbsp, prep: cold }
  - { food: ground-pork, amount: 450, unit: g, prep: cold }
  - { food: avocado-oil, amount: 1, unit: tsp }
  - { food: sage-fresh, as: sage-leaves, amount: 8, unit: leaf, prep: left whole }
steps:
  - text: Stir the chopped sage, thyme, salt, black pepper, red pepper flakes and nutmeg into the water in a large bowl.
    uses: [sage-fresh, thyme-dried, salt, black-pepper, red-pepper-flakes, nutmeg, water]
  - text: Add the pork and knead for 1 minute, until tacky. Shape two patties per serving, 1 cm (½ in) thick, and dimple the centres.
    uses: [ground-pork]
  - text: Film the skillet with the oil and set it over medium heat. Fry in batches for 4 minutes a side, until crusty and 71°C (160°F) inside.
    uses: [avocado-oil]
  - text: Sizzle the whole sage leaves in the fat for 20 seconds, then spoon them over the patties with the pan juices.
    uses: [sage-leaves]
picture:
  vessel: skillet
  table: oak
  layout: dotted
  main: sausage-patty x7
  garnish: [sage x7]
  zoom: 0.9
