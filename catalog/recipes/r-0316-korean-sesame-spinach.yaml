id: r-0316
title: Korean Sesame Spinach
summary: Barely blanched spinach dressed by hand with sesame and garlic, served cool.
categories: [sides]
cuisine: korean
course: side
meals: [breakfast, lunch, dinner]
alsoCalled: [sigeumchi namul, spinach banchan]
servings: 4
serving: about 80 ml (⅓ cup)
minutes: { handsOn: 10, total: 15 }
keeps: { fridgeDays: 3, freezes: false, advice: Keep it in a sealed tub and eat it straight from the fridge. }
ingredients:
  - { food: spinach, amount: 450, unit: g }
  - { food: soy-sauce, amount: 2, unit: tsp }
  - { food: sesame-oil, amount: 1, unit: tbsp }
  - { food: garlic, amount: 1, unit: clove, prep: finely minced }
  - { food: scallion, amount: 1, unit: each, prep: finely chopped }
  - { food: salt, amount: 2, unit: pinch }
  - { food: sesame-seed, amount: 2, unit: tsp, prep: toasted }
steps:
  - text: Plunge the spinach into a big pot of boiling water for 30 seconds, then straight into cold water.
    uses: [spinach]
  - text: Squeeze it into balls, firmly enough to stop the dripping but not to crush it. Cut each across twice.
  - text: Mix the soy sauce, sesame oil, garlic, scallion and salt in a bowl. Work in the spinach with your fingers, teasing the clumps apart.
    uses: [soy-sauce, sesame-oil, garlic, scallion, salt]
  - text: Crush the sesame seeds lightly and sprinkle them over.
    uses: [sesame-seed]
picture:
  vessel: side-plate
  layout: heaped
  base: buttered-spinach x50
  mix: [spinach x40]
  garnish: [sesame x240, spring-onion x10]
  glaze: white
  table: oak
