id: r-0338
title: Cinnamon Nut Granola
summary: Toasty pecans, almonds and seeds, baked low with almond butter so that they clump.
categories: [breakfast, snacks]
cuisine: american
course: breakfast
meals: [breakfast, snack]
alsoCalled: [grain-free granola, nut cereal]
standsInFor: [granola, cereal, muesli]
servings: 10
serving: about 55 g (½ cup)
minutes: { handsOn: 10, total: 70 }
keeps: { fridgeDays: 14, freezes: true, advice: "Seal in a jar only when completely cold, or it will soften." }
pan: 33 × 46 cm (13 × 18 in) sheet pan
ingredients:
  - { food: pecan, amount: 150, unit: g, prep: chopped }
  - { food: almond-sliced, amount: 100, unit: g }
  - { food: pumpkin-seed, amount: 80, unit: g }
  - { food: coconut-shredded, amount: 60, unit: g }
  - { food: flax-meal, amount: 30, unit: g }
  - { food: coconut-oil, amount: 3, unit: tbsp }
  - { food: almond-butter, amount: 50, unit: g }
  - { food: erythritol, amount: 45, unit: g }
  - { food: cinnamon, amount: 2, unit: tsp }
  - { food: salt, amount: 0.5, unit: tsp }
  - { food: water, amount: 3, unit: tbsp }
  - { food: vanilla, amount: 1, unit: tsp }
steps:
  - text: Heat the oven to 150°C (300°F) and line the pan with parchment. Toss the pecans, sliced almonds, pumpkin seeds, shredded coconut and flaxseed in a large bowl.
    uses: [pecan, almond-sliced, pumpkin-seed, coconut-shredded, flax-meal]
  - text: Stir the coconut oil, almond butter, erythritol, cinnamon and salt over low heat until runny. Take off the heat and mix in the water and vanilla.
    uses: [coconut-oil, almond-butter, erythritol, cinnamon, salt, water, vanilla]
  - text: Pour over the nuts and mix until every piece is damp. Press into a layer 1 cm (½ in) thick on the pan.
  - text: Bake for 25 to 30 minutes, turning it over in slabs halfway through, until golden and fragrant.
  - text: Cool on the pan for 30 minutes. It comes out soft and hardens as it stands; break it into clusters once cold.
picture:
  vessel: bowl
  glaze: teal
  table: marble
  layout: mounded
  base: granola-cluster x115
  garnish: [flaked-almond x16, pumpkin-seed x16, pecan x5]
  props: [pecan x4]
  zoom: 0.95
