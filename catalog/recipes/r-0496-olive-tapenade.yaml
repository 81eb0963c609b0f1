id: r-0496
title: Olive Tapenade
summary: A dark, briny Provençal paste for fish, lamb or halved boiled eggs.
categories: [sauces]
cuisine: french
course: sauce
meals: []
alsoCalled: [black olive paste, olive spread]
servings: 8
serving: 2 tablespoons
minutes: { handsOn: 10, total: 10 }
keeps: { fridgeDays: 4, freezes: true, advice: "Pack into a small jar and refrigerate, or freeze in spoonfuls." }
ingredients:
  - { food: capers, amount: 2, unit: tbsp, prep: rinsed }
  - { food: anchovy, amount: 4, unit: each }
  - { food: garlic, amount: 1, unit: clove, prep: small }
  - { food: thyme-fresh, amount: 1, unit: tsp, prep: leaves }
  - { food: olive-black, amount: 200, unit: g, prep: "Niçoise or Kalamata taste best, but have more salt than is counted here" }
  - { food: lemon-juice, amount: 2, unit: tsp }
  - { food: olive-oil, amount: 4, unit: tbsp }
steps:
  - text: Process the capers, anchovies, garlic and thyme until finely minced.
    uses: [capers, anchovy, garlic, thyme-fresh]
  - text: Check the olives for stray pits, add them and pulse to the size of coarse crumbs.
    uses: [olive-black]
  - text: Add the lemon juice and oil and pulse two or three more times, until it just holds together.
    uses: [lemon-juice, olive-oil]
picture:
  vessel: small-bowl
  layout: swirled
  sauce: tapenade
  mix: [capers x8]
  side: spoon in tapenade
  props: [kalamata x7, thyme x2]
  glaze: cream
  table: oak
