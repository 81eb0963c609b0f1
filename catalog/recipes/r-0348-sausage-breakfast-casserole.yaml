id: r-0348
title: Sausage Breakfast Casserole
summary: A sausage, egg and Cheddar bake for a full table, which can be assembled the night before.
categories: [breakfast, pork]
cuisine: american
course: breakfast
meals: [breakfast]
alsoCalled: [egg bake, sausage and egg casserole]
standsInFor: [strata, hash brown casserole]
servings: 8
serving: 1 square, an eighth of the dish
minutes: { handsOn: 15, total: 55 }
keeps: { fridgeDays: 4, freezes: true, advice: "Wrap squares singly, thaw overnight and reheat at half power in the microwave." }
pan: 23 × 33 cm (9 × 13 in) baking dish
ingredients:
  - { food: butter, amount: 2, unit: tsp }
  - { food: sausage-drained, amount: 450, unit: g }
  - { food: bell-pepper-green, amount: 1, unit: each, prep: diced }
  - { food: egg, amount: 12, unit: each }
  - { food: heavy-cream, amount: 160, unit: ml }
  - { food: mustard-dijon, amount: 2, unit: tsp }
  - { food: salt, amount: 0.5, unit: tsp }
  - { food: black-pepper, amount: 0.25, unit: tsp }
  - { food: cheddar, amount: 150, unit: g, prep: shredded }
  - { food: scallion, amount: 1, unit: each, prep: thinly sliced }
steps:
  - text: Heat the oven to 180°C (350°F) and rub the dish with the butter.
    uses: [butter]
  - text: Brown the sausage in a skillet over medium-high heat for 6 minutes, breaking it up. Add the bell pepper, cook for 3 minutes more and drain off the fat.
    uses: [sausage-drained, bell-pepper-green]
  - text: Whisk the eggs with the cream, mustard, salt and black pepper.
    uses: [egg, heavy-cream, mustard-dijon, salt, black-pepper]
  - text: Spread the sausage mixture and half the Cheddar in the dish. Pour in the eggs and cover with the remaining cheese.
    uses: [cheddar]
  - text: Bake for 30 to 35 minutes, until a knife comes out clean and the middle reads 71°C (160°F). Stand for 5 minutes and top with the scallion.
    uses: [scallion]
picture:
  vessel: side-plate
  glaze: terracotta
  layout: helping
  main: casserole-square
  garnish: [spring-onion x9]
