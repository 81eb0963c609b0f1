id: r-0467
title: Peanut Butter Cups
summary: Dark chocolate shells round a salty-sweet peanut centre.
categories: [desserts, snacks]
cuisine: american
course: dessert
meals: [snack]
alsoCalled: [chocolate peanut cups, no-bake peanut butter cups]
standsInFor: [peanut butter cups, candy]
servings: 12
serving: 1 cup
minutes: { handsOn: 20, total: 70 }
keeps: { fridgeDays: 14, freezes: true, advice: "They melt in a warm room, so serve them from the fridge." }
pan: standard muffin tin with paper liners
ingredients:
  - { food: chocolate-unsweetened, amount: 110, unit: g, prep: chopped, group: For the chocolate }
  - { food: coconut-oil, amount: 30, unit: g, group: For the chocolate }
  - { food: erythritol-powdered, amount: 55, unit: g, prep: sifted, group: For the chocolate }
  - { food: peanut-butter, amount: 130, unit: g, group: For the centres }
  - { food: butter, amount: 20, unit: g, prep: soft, group: For the centres }
  - { food: erythritol-powdered, as: erythritol-centres, amount: 30, unit: g, group: For the centres }
  - { food: almond-flour, amount: 20, unit: g, group: For the centres }
  - { food: salt, amount: 0.25, unit: tsp, group: For the centres }
steps:
  - text: Melt the chocolate and coconut oil over hot water and stir in the sifted erythritol.
    uses: [chocolate-unsweetened, coconut-oil, erythritol-powdered]
  - text: Divide half of it among the liners, one per serving, and freeze for 10 minutes.
  - text: Mash the peanut butter with the butter, almond flour, salt and remaining erythritol. Pat into discs a little narrower than the liners and lay one in each.
    uses: [peanut-butter, butter, almond-flour, salt, erythritol-centres]
  - text: Stir the rest of the chocolate and spoon it over, tapping the tin so it runs down the sides. Chill for 40 minutes, until hard.
picture:
  vessel: parchment
  layout: tower
  base: peanut-cup x6
  main: halved-peanut-cup x3
  table: oak
  cloth: none
  zoom: 0.88
