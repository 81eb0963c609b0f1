id: r-0411
title: Rosemary Roasted Pecans
summary: Warm bar nuts with rosemary, salt and a prickle of cayenne.
categories: [snacks]
cuisine: american
course: snack
meals: [snack]
alsoCalled: [spiced nuts, savoury pecans]
standsInFor: [honey-roasted nuts, party mix]
servings: 8
serving: a small handful (30 g)
minutes: { handsOn: 5, total: 25 }
keeps: { fridgeDays: 14, freezes: true, advice: "Cool fully before closing the jar, so they keep their crunch." }
pan: rimmed baking sheet
ingredients:
  - { food: pecan, amount: 240, unit: g, prep: halves }
  - { food: olive-oil, amount: 1.5, unit: tbsp }
  - { food: rosemary-fresh, amount: 2, unit: tbsp, prep: finely chopped }
  - { food: salt, amount: 0.75, unit: tsp }
  - { food: cayenne, amount: 0.25, unit: tsp }
steps:
  - text: Heat the oven to 165°C (325°F). Coat the pecans in the oil, salt and cayenne and shake into one layer.
    uses: [pecan, olive-oil, salt, cayenne]
  - text: Roast for 7 minutes, then stir in the rosemary.
    uses: [rosemary-fresh]
  - text: Roast for 5 to 6 minutes more, until a broken nut is tan inside. Slide them off the hot sheet, and they will crisp as they cool.
picture:
  vessel: bowl
  layout: mounded
  base: pecan x110
  topping: [rosemary x1]
  garnish: [flaky-salt x40]
  table: marble
  cloth: sage
  glaze: cream
  zoom: 1.15
