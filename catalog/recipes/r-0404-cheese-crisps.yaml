id: r-0404
title: Cheese Crisps
summary: Lacy wafers of Cheddar and Parmesan that shatter like a chip.
categories: [snacks]
cuisine: american
course: snack
meals: [snack]
alsoCalled: [Parmesan crisps, frico, cheese chips]
standsInFor: [potato chips, crackers, croutons]
servings: 4
serving: 4 crisps
minutes: { handsOn: 5, total: 20 }
keeps: { fridgeDays: 5, freezes: false, advice: Box them with a sheet of paper towel only when completely cold. }
pan: large baking sheet
ingredients:
  - { food: cheddar, amount: 80, unit: g, prep: finely shredded }
  - { food: parmesan, amount: 60, unit: g, prep: coarsely grated }
  - { food: paprika-smoked, amount: 0.25, unit: tsp }
steps:
  - text: Heat the oven to 200°C (400°F). Line the sheet with parchment, as they weld themselves to foil.
  - text: Toss the Cheddar, Parmesan and paprika. Make four small heaps per serving, 5 cm (2 in) apart, and pat them flat.
    uses: [cheddar, parmesan, paprika-smoked]
  - text: Bake for 6 to 8 minutes, until the bubbling slows and they are gold right to the middle. Dark brown tastes bitter.
  - text: Leave for 5 minutes to harden, then lift onto paper towel.
picture:
  vessel: plate
  layout: batch
  main: cheese-crisp x9
  table: oak
  cloth: sand
  glaze: charcoal
  tilt: 38
  zoom: 1.05
