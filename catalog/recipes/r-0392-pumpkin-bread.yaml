id: r-0392
title: Pumpkin Bread
summary: A deep orange, warmly spiced loaf with a line of toasted pumpkin seeds on top.
categories: [bread-pizza, desserts]
cuisine: american
course: snack
meals: [breakfast, snack]
alsoCalled: [pumpkin spice loaf]
standsInFor: [pumpkin bread, gingerbread]
servings: 12
serving: 1 slice
minutes: { handsOn: 15, total: 135 }
keeps: { fridgeDays: 6, freezes: true, advice: The spices deepen overnight. Freeze slices singly and thaw them in a low toaster. }
pan: 21 x 11 cm (8½ x 4½ in) loaf tin
ingredients:
  - { food: almond-flour, amount: 200, unit: g }
  - { food: coconut-flour, amount: 35, unit: g }
  - { food: baking-powder, amount: 2.5, unit: tsp }
  - { food: cinnamon, amount: 2, unit: tsp }
  - { food: ginger-ground, amount: 1, unit: tsp }
  - { food: cloves, amount: 0.25, unit: tsp }
  - { food: salt, amount: 0.5, unit: tsp }
  - { food: pumpkin-puree, amount: 200, unit: g }
  - { food: egg, amount: 4, unit: each }
  - { food: erythritol, amount: 130, unit: g }
  - { food: butter-unsalted, amount: 70, unit: g, prep: melted }
  - { food: pumpkin-seed, amount: 20, unit: g }
steps:
  - text: Set the oven to 175°C (350°F) and make a parchment sling for the tin.
  - text: Whisk the pumpkin purée with the eggs, erythritol and butter until glossy.
    uses: [pumpkin-puree, egg, erythritol, butter-unsalted]
  - text: Sift in the coconut flour, baking powder, cinnamon, ginger and cloves. Add the almond flour and salt, mix well and let the batter stand for 3 minutes to thicken.
    uses: [coconut-flour, baking-powder, cinnamon, ginger-ground, cloves, almond-flour, salt]
  - text: Spoon into the tin, draw a shallow groove down the middle and sprinkle with the pumpkin seeds.
    uses: [pumpkin-seed]
  - text: Bake for 50 to 60 minutes, until the crack on top looks dry and a skewer comes out clean. Cover loosely if the crust gets ahead of the middle.
  - text: Cool for 1 hour before cutting, since the crumb sets as it cools.
picture:
  vessel: board
  table: marble
  cloth: rust
  layout: fanned
  main: pumpkin-loaf x2
  garnish: [pumpkin-seed x24]
  zoom: 1.05
