id: r-0412
title: Chili Lime Pumpkin Seeds
summary: Pepitas popped in a skillet and seasoned the way street stalls do it.
categories: [snacks]
cuisine: mexican
course: snack
meals: [snack]
alsoCalled: [pepitas, pepitas con chile y limón, toasted pumpkin seeds]
standsInFor: [popcorn, corn nuts]
servings: 6
serving: 3 tablespoons (30 g)
minutes: { handsOn: 10, total: 20 }
keeps: { fridgeDays: 10, freezes: false, advice: "Store in a jar, and use any that are left to top soups and salads." }
ingredients:
  - { food: pumpkin-seed, amount: 180, unit: g, prep: hulled }
  - { food: avocado-oil, amount: 2, unit: tsp }
  - { food: lime-juice, amount: 1.5, unit: tbsp }
  - { food: lime-zest, amount: 1, unit: tsp }
  - { food: chili-powder, amount: 1.5, unit: tsp }
  - { food: cayenne, amount: 1, unit: pinch }
  - { food: salt, amount: 0.5, unit: tsp }
steps:
  - text: Stir the lime juice, chili powder, cayenne and salt in a cup.
    uses: [lime-juice, chili-powder, cayenne, salt]
  - text: Toast the pumpkin seeds in the oil in a wide skillet over medium heat for 5 minutes, shaking often, until they swell and pop.
    uses: [pumpkin-seed, avocado-oil]
  - text: Turn the heat to low, add the lime mixture and stir for 2 minutes, until the pan is dry again.
  - text: Toss with the zest and cool on a plate for 10 minutes.
    uses: [lime-zest]
picture:
  vessel: small-bowl
  layout: mounded
  base: spiced-pumpkin-seed
  garnish: [lime-zest x16]
  props: [lime-wedge x1, lime-wedge x1]
  table: oak
  cloth: cream
  glaze: teal
  zoom: 1.15
