id: r-0340
title: Soft Scrambled Eggs
summary: Eggs stirred slowly with butter into small, glossy curds and stopped with cold crème fraîche.
categories: [breakfast]
cuisine: french
course: breakfast
meals: [breakfast]
alsoCalled: [scrambled eggs, oeufs brouillés, creamy eggs]
servings: 2
serving: half the eggs
minutes: { handsOn: 10, total: 10 }
keeps: { fridgeDays: 0, freezes: false, advice: "They go on cooking as they stand, so have the plates ready." }
caution: runny-egg
ingredients:
  - { food: egg, amount: 6, unit: each }
  - { food: salt, amount: 0.25, unit: tsp }
  - { food: butter, amount: 25, unit: g }
  - { food: creme-fraiche, amount: 1, unit: tbsp, prep: cold }
  - { food: chives, amount: 2, unit: tsp, prep: snipped }
  - { food: black-pepper, amount: 1, unit: pinch }
steps:
  - text: Beat the eggs with the salt until evenly yellow.
    uses: [egg, salt]
  - text: Melt the butter in a small nonstick saucepan over medium-low heat and add the eggs before it sizzles.
    uses: [butter]
  - text: Stir constantly for 5 to 7 minutes, reaching into the corners. Lift the pan off the heat whenever large curds start to form.
  - text: When the eggs are thick but still shiny, take them off and fold in the crème fraîche. Spoon onto plates and add the chives and pepper.
    uses: [creme-fraiche, chives, black-pepper]
picture:
  vessel: side-plate
  glaze: teal
  layout: dotted
  main: soft-scramble
  garnish: [chives x60, cracked-pepper]
  tilt: 44
