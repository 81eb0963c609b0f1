id: r-0327
title: Yorkshire Puddings
summary: Eggy, crisp-rimmed puddings for gravy, which rise a little lower than the flour kind.
categories: [sides, bread-pizza]
cuisine: british
course: side
meals: [dinner]
alsoCalled: [popovers, Yorkies]
standsInFor: [Yorkshire pudding, popovers]
servings: 4
serving: 2 puddings
minutes: { handsOn: 10, total: 50 }
keeps: { fridgeDays: 2, freezes: true, advice: "Give them five minutes in a hot oven, frozen or not." }
pan: metal muffin pan
ingredients:
  - { food: egg, amount: 3, unit: each, prep: at room temperature }
  - { food: heavy-cream, amount: 80, unit: ml }
  - { food: water, amount: 60, unit: ml }
  - { food: almond-flour, amount: 45, unit: g }
  - { food: xanthan, amount: 0.5, unit: tsp }
  - { food: salt, amount: 0.25, unit: tsp }
  - { food: avocado-oil, amount: 2, unit: tbsp }
steps:
  - text: Blend the eggs, cream, water, almond flour, xanthan gum and salt to a smooth batter that just pours. Rest it for 15 minutes.
    uses: [egg, heavy-cream, water, almond-flour, xanthan, salt]
  - text: Meanwhile, heat the oven to 220°C (425°F). Share the oil among two muffin cups per serving and put the pan in for 8 minutes, until very hot.
    uses: [avocado-oil]
    meanwhile: true
  - text: Whisk the batter again and, working quickly and carefully, half fill the cups. It should sizzle.
  - text: Bake for 18 to 20 minutes without opening the door, until puffed and a rich brown. Turn off the oven and leave them inside for 5 minutes to set their shape.
picture:
  vessel: plate
  layout: dotted
  main: yorkshire-pudding x6
  table: oak
  glaze: navy
  tilt: 44
