id: r-0406
title: Chocolate Peanut Butter Fat Bombs
summary: Cold, melting bites of cocoa and peanut butter with a crunchy top.
categories: [snacks, desserts]
cuisine: american
course: snack
meals: [snack]
alsoCalled: [freezer fudge, chocolate bites]
standsInFor: [chocolate bars, candy]
servings: 12
serving: 1 piece
minutes: { handsOn: 10, total: 55 }
keeps: { fridgeDays: 14, freezes: true, advice: "Coconut oil melts at a warm room's temperature, so these cannot go in a pocket or lunch box." }
pan: silicone mini muffin mould
ingredients:
  - { food: coconut-oil, amount: 80, unit: g }
  - { food: peanut-butter, amount: 140, unit: g }
  - { food: cocoa, amount: 22, unit: g }
  - { food: erythritol-powdered, amount: 40, unit: g }
  - { food: vanilla, amount: 0.5, unit: tsp }
  - { food: salt, amount: 0.25, unit: tsp }
  - { food: peanut, amount: 20, unit: g, prep: chopped }
steps:
  - text: Stir the coconut oil and peanut butter over low heat until just runny, then take off the stove.
    uses: [coconut-oil, peanut-butter]
  - text: Sift in the cocoa and erythritol, add the vanilla and salt, and whisk smooth.
    uses: [cocoa, erythritol-powdered, vanilla, salt]
  - text: Stand the mould on a tray and fill one hollow per serving, stirring between pours. Sprinkle with the peanuts.
    uses: [peanut]
  - text: Freeze for 45 minutes, until solid, and push them out.
picture:
  vessel: side-plate
  layout: in-rows
  main: fat-bomb x7
  garnish: [chopped-nuts x42]
  table: marble
  cloth: sand
  glaze: celadon
  tilt: 52
