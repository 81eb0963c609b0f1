id: r-0450
title: Flan
summary: Smooth cinnamon-scented custards that turn out in their own pool of caramel.
categories: [desserts]
cuisine: mexican
course: dessert
meals: [snack]
alsoCalled: [crème caramel, caramel custard, flan napolitano]
standsInFor: [flan, crème caramel]
servings: 6
serving: 1 flan with its caramel
minutes: { handsOn: 20, total: 310 }
keeps: { fridgeDays: 4, freezes: false, advice: Unmould only to serve; more of the caramel melts into sauce the longer they wait. }
pan: 150 ml (5 oz) ramekins and a roasting tin
ingredients:
  - { food: allulose, amount: 150, unit: g }
  - { food: water, amount: 180, unit: ml }
  - { food: heavy-cream, amount: 320, unit: ml }
  - { food: cinnamon, amount: 2, unit: pinch }
  - { food: salt, amount: 1, unit: pinch }
  - { food: egg, amount: 3, unit: each }
  - { food: egg-yolk, amount: 2, unit: each }
  - { food: vanilla, amount: 2, unit: tsp }
steps:
  - text: Heat the oven to 160°C (325°F). Cook half the allulose with a splash of the water over medium heat for 5 to 7 minutes, swirling, until copper-coloured.
    uses: [allulose, water]
  - text: Pour the very hot caramel into one ramekin per serving and chill while you go on. It stays tacky rather than hard.
  - text: In the same pan, warm the cream, cinnamon and salt with the remaining water and allulose. Stir this gradually into the eggs, yolks and vanilla.
    uses: [heavy-cream, cinnamon, salt, egg, egg-yolk, vanilla]
  - text: Strain, and ladle gently over the back of a spoon onto the caramel. Set in the tin with hot water to half their height and cover loosely with foil.
  - text: Bake for 35 to 40 minutes, until a knife near the centre comes out clean. Cool, and chill for 4 hours.
  - text: Loosen the sides, cover each with a lipped plate and flip.
picture:
  vessel: side-plate
  layout: helping
  sauce: flan-caramel
  main: flan
  table: oak
  cloth: teal
  glaze: white
  zoom: 0.68
