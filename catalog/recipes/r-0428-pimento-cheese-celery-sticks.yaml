id: r-0428
title: Pimento Cheese Celery Sticks
summary: The South's sharp, creamy cheese spread, piled into cold celery.
categories: [snacks]
cuisine: american
course: snack
meals: [lunch, snack]
alsoCalled: [stuffed celery, pimiento cheese]
standsInFor: [pimento cheese sandwiches, cheese and crackers]
servings: 6
serving: 3 filled pieces
minutes: { handsOn: 12, total: 12 }
keeps: { fridgeDays: 5, freezes: false, advice: The spread improves in a covered tub. Fill the celery within a few hours of eating. }
ingredients:
  - { food: cream-cheese, amount: 55, unit: g, prep: softened }
  - { food: mayonnaise, amount: 3, unit: tbsp }
  - { food: cayenne, amount: 2, unit: pinch }
  - { food: onion-powder, amount: 0.25, unit: tsp }
  - { food: cheddar, amount: 170, unit: g, prep: "extra sharp, grated from the block" }
  - { food: pimento, amount: 55, unit: g, prep: diced }
  - { food: celery, amount: 6, unit: stalk }
steps:
  - text: Beat the cream cheese, mayonnaise, cayenne and onion powder until smooth.
    uses: [cream-cheese, mayonnaise, cayenne, onion-powder]
  - text: Work in the Cheddar and pimentos with a fork, until spreadable but still rough.
    uses: [cheddar, pimento]
  - text: Pull any coarse strings from the celery, dry it and cut each stalk in three. Pack the grooves generously.
    uses: [celery]
picture:
  vessel: board
  layout: in-rows
  main: stuffed-celery x9
  table: marble
  cloth: teal
  tilt: 44
