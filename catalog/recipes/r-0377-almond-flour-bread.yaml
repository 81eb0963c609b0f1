id: r-0377
title: Almond Flour Bread
summary: A pale, close-crumbed loaf, lightened with whipped egg whites, that slices thinly and toasts well.
categories: [bread-pizza]
cuisine: american
course: bread
meals: [breakfast, lunch, snack]
alsoCalled: [keto bread, almond loaf, low-carb sandwich loaf]
standsInFor: [white bread, sandwich bread, toast]
servings: 14
serving: 1 slice, about 1.5 cm (⅝ in) thick
minutes: { handsOn: 20, total: 130 }
keeps: { fridgeDays: 6, freezes: true, advice: "Wrap in paper towel inside a bag, as the crust turns damp in plastic alone. Freeze in slices." }
pan: 21 x 11 cm (8½ x 4½ in) loaf tin
ingredients:
  - { food: egg, amount: 7, unit: each, prep: "at room temperature, separated" }
  - { food: almond-flour, amount: 250, unit: g }
  - { food: butter, amount: 80, unit: g, prep: melted and cooled }
  - { food: psyllium, amount: 1, unit: tbsp }
  - { food: baking-powder, amount: 3, unit: tsp }
  - { food: cream-of-tartar, amount: 0.25, unit: tsp }
  - { food: salt, amount: 0.75, unit: tsp }
  - { food: water, amount: 60, unit: ml, prep: warm }
steps:
  - text: Heat the oven to 175°C (350°F) and line the tin with parchment that overhangs the long sides.
  - text: Whisk the egg whites with the cream of tartar until they hold soft peaks.
    uses: [egg, cream-of-tartar]
  - text: In a larger bowl, beat the yolks with the butter and water. Stir in the almond flour, psyllium, baking powder and salt to make a stiff paste.
    uses: [butter, water, almond-flour, psyllium, baking-powder, salt]
  - text: Beat in a third of the whites to slacken it, then fold in the rest in two lots. Scrape into the tin and mound the top slightly.
  - text: Bake for 45 to 50 minutes, laying foil over the top once it is well browned. The loaf is ready when the centre feels firm and a skewer comes out dry.
  - text: Lift onto a rack and cool for 1 hour before slicing with a serrated knife.
picture:
  vessel: board
  table: slate
  layout: fanned
  main: almond-loaf x3
  zoom: 1.02
