id: r-0378
title: Cloud Bread
summary: Featherlight rounds of egg and cream cheese that settle into soft, bendy sandwich thins.
categories: [bread-pizza]
cuisine: american
course: bread
meals: [breakfast, lunch, snack]
alsoCalled: [oopsie bread, oopsie rolls]
standsInFor: [sandwich thins, burger buns]
servings: 4
serving: 2 rounds
minutes: { handsOn: 15, total: 70 }
keeps: { fridgeDays: 3, freezes: true, advice: Stack with parchment between them or they stick. They are more like bread after a night in the fridge. }
pan: large baking sheet
ingredients:
  - { food: egg, amount: 3, unit: each, prep: separated }
  - { food: cream-cheese, amount: 85, unit: g, prep: softened }
  - { food: cream-of-tartar, amount: 0.25, unit: tsp }
  - { food: salt, amount: 0.25, unit: tsp }
steps:
  - text: Heat the oven to 150°C (300°F) and cover the baking sheet with parchment.
  - text: In a spotless bowl, whip the egg whites and cream of tartar until the peaks stand straight up.
    uses: [egg, cream-of-tartar]
  - text: With the same beaters, mix the yolks, cream cheese and salt in another bowl until free of lumps.
    uses: [cream-cheese, salt]
  - text: Fold the whites into the yolks a third at a time, stopping as soon as the colour is even. Spoon out two mounds per serving and spread each to 10 cm (4 in).
  - text: Bake straight away for 25 to 30 minutes, until golden and dry on top. Cool on the sheet for 20 minutes, then peel off the paper.
picture:
  vessel: plate
  glaze: teal
  table: oak
  cloth: cream
  layout: overlapped
  main: cloud-bread x3
  tilt: 48
