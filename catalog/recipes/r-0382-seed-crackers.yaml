id: r-0382
title: Seed Crackers
summary: Thin Scandinavian crispbread made of little but seeds, baked slowly until it snaps.
categories: [bread-pizza, snacks]
cuisine: nordic
course: bread
meals: [breakfast, lunch, snack]
alsoCalled: [fröknäcke, knekkebrød, seed crispbread, keto crackers]
standsInFor: [crackers, rye crispbread]
servings: 10
serving: 3 crackers (about 30 g)
minutes: { handsOn: 10, total: 115 }
keeps: { fridgeDays: 14, freezes: true, advice: "An airtight tin in the cupboard suits them best. If they soften, dry them out again in a low oven." }
pan: two 33 x 46 cm (13 x 18 in) baking sheets
ingredients:
  - { food: sunflower-seed, amount: 80, unit: g }
  - { food: pumpkin-seed, amount: 80, unit: g }
  - { food: sesame-seed, amount: 50, unit: g }
  - { food: flaxseed, amount: 50, unit: g }
  - { food: chia-seed, amount: 20, unit: g }
  - { food: psyllium, amount: 1, unit: tbsp }
  - { food: salt, amount: 0.75, unit: tsp }
  - { food: water, amount: 240, unit: ml, prep: boiling }
  - { food: olive-oil, amount: 2, unit: tbsp }
steps:
  - text: Stir the sunflower, pumpkin, sesame and chia seeds with the flaxseed, psyllium and salt.
    uses: [sunflower-seed, pumpkin-seed, sesame-seed, chia-seed, flaxseed, psyllium, salt]
  - text: Pour on the water and oil, mix, and leave for 15 minutes to turn gluey. Heat the oven to 150°C (300°F).
    uses: [water, olive-oil]
  - text: Halve the mixture and roll each half between sheets of parchment until only one seed thick, about 3 mm (⅛ in). Peel off the top paper, move to the baking sheets and score three crackers per serving.
  - text: Bake for 55 to 60 minutes, swapping the sheets halfway, until the middle is as hard and dry as the edges.
  - text: Switch off the oven, prop the door open and leave them inside for 30 minutes. Break along the lines.
picture:
  vessel: sheet-pan
  table: oak
  layout: in-rows
  main: seed-cracker x9
  zoom: 1.05
