id: r-0426
title: Zucchini Fritters
summary: Crisp-edged taverna fritters with feta, dill and mint, and cold yogurt to dip.
categories: [snacks, sides]
cuisine: greek
course: snack
meals: [lunch, snack]
alsoCalled: [kolokithokeftedes, courgette fritters]
standsInFor: [potato pancakes, flour fritters]
servings: 4
serving: 3 fritters with yogurt
minutes: { handsOn: 20, total: 40 }
keeps: { fridgeDays: 3, freezes: true, advice: Re-crisp in a dry pan over medium heat. }
pan: large nonstick skillet
ingredients:
  - { food: zucchini, amount: 500, unit: g, prep: coarsely grated }
  - { food: salt, amount: 0.5, unit: tsp, eaten: 0.5 }
  - { food: egg, amount: 2, unit: each }
  - { food: feta, amount: 90, unit: g, prep: crumbled }
  - { food: scallion, amount: 2, unit: each, prep: sliced }
  - { food: dill-fresh, amount: 8, unit: g, prep: chopped }
  - { food: mint-fresh, amount: 2, unit: tbsp, prep: chopped }
  - { food: coconut-flour, amount: 2, unit: tbsp }
  - { food: olive-oil, amount: 3, unit: tbsp }
  - { food: yogurt-greek, amount: 80, unit: g }
steps:
  - text: Salt the zucchini in a colander and leave for 10 minutes. Squeeze it by the handful, then again in a cloth, and discard the liquid.
    uses: [zucchini, salt]
  - text: Mix with the eggs, feta, scallions, dill, mint and coconut flour. It should hold together on a spoon.
    uses: [egg, feta, scallion, dill-fresh, mint-fresh, coconut-flour]
  - text: Heat half the oil over medium heat. Making three fritters per serving, drop in half the mixture in mounds and flatten to 1 cm (½ in).
    uses: [olive-oil]
  - text: Fry for 3 to 4 minutes a side, not turning until the underside is deep brown. Cook the rest in the remaining oil and serve with the yogurt.
    uses: [yogurt-greek]
picture:
  vessel: round-board
  layout: in-rows
  main: zucchini-fritter x6
  side: dip-bowl in thick-yogurt
  garnish: [chopped-dill x50]
  table: marble
  cloth: cream
  tilt: 38
  zoom: 1.05
