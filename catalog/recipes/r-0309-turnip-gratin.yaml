id: r-0309
title: Turnip Gratin
summary: Thin slices of turnip baked in garlic cream beneath browned Gruyère.
categories: [sides]
cuisine: french
course: side
meals: [dinner]
alsoCalled: [gratin de navets, scalloped turnips]
standsInFor: [scalloped potatoes, gratin dauphinois, potato gratin]
servings: 6
serving: a sixth of the dish
minutes: { handsOn: 20, total: 80 }
keeps: { fridgeDays: 3, freezes: false, advice: It slices more neatly on the second day. Reheat under foil. }
pan: 1.5 litre (1½ quart) shallow baking dish
ingredients:
  - { food: butter, amount: 1, unit: tbsp }
  - { food: turnip, amount: 650, unit: g, prep: peeled }
  - { food: heavy-cream, amount: 250, unit: ml }
  - { food: garlic, amount: 1, unit: clove, prep: grated }
  - { food: thyme-fresh, amount: 1, unit: tsp, prep: leaves }
  - { food: salt, amount: 0.75, unit: tsp }
  - { food: nutmeg, amount: 2, unit: pinch }
  - { food: gruyere, amount: 120, unit: g, prep: grated }
steps:
  - text: Heat the oven to 190°C (375°F) and smear the dish with the butter.
    uses: [butter]
  - text: Slice the turnips 3 mm (⅛ in) thick. Boil them for 3 minutes to take off their bitterness, then drain and pat dry.
    uses: [turnip]
  - text: Bring the cream to a simmer with the garlic, thyme, salt and nutmeg.
    uses: [heavy-cream, garlic, thyme-fresh, salt, nutmeg]
  - text: Shingle the slices in the dish with half the Gruyère between the layers. Pour on the cream, press down and top with the remaining cheese.
    uses: [gruyere]
  - text: Bake for 40 to 45 minutes, until a knife drops through easily and the top is brown. Rest for 10 minutes so that the cream thickens.
picture:
  vessel: gratin-dish
  layout: shingled
  sauce: cream
  main: turnip-slice
  garnish: [thyme-leaves]
  glaze: navy
  table: oak
  zoom: 1.22
