id: r-0423
title: Roasted Seaweed Snacks
summary: Paper-thin squares of seaweed toasted with sesame oil and salt.
categories: [snacks]
cuisine: korean
course: snack
meals: [snack]
alsoCalled: [gim gui, toasted nori, seaweed crisps]
standsInFor: [potato chips]
servings: 4
serving: 12 squares
minutes: { handsOn: 12, total: 12 }
keeps: { fridgeDays: 3, freezes: true, advice: "They go limp within an hour in open air, so seal them promptly and keep them dry." }
ingredients:
  - { food: nori, amount: 8, unit: sheet }
  - { food: sesame-oil, amount: 1, unit: tbsp }
  - { food: avocado-oil, amount: 2, unit: tsp }
  - { food: salt, amount: 0.25, unit: tsp }
steps:
  - text: Mix the sesame and avocado oils. Brush a very thin film on the rough side of each nori sheet, sprinkle with a few grains of the salt and stack them up.
    uses: [sesame-oil, avocado-oil, nori, salt]
  - text: Heat a wide dry skillet over medium heat. Toast each sheet for 10 to 15 seconds a side, pressing with a spatula, until it puckers and turns greener.
  - text: Restack and cut each sheet into six with scissors.
picture:
  vessel: plate
  layout: in-rows
  main: seaweed-stack x4
  table: oak
  cloth: rust
  glaze: cream
  tilt: 50
  zoom: 0.95
