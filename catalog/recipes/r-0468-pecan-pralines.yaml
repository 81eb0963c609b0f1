id: r-0468
title: Pecan Pralines
summary: New Orleans candy patties, creamy and slightly grainy, crowded with toasted pecans.
categories: [desserts, snacks]
cuisine: cajun
course: dessert
meals: [snack]
alsoCalled: [pecan candy, New Orleans pralines]
standsInFor: [pralines, fudge]
servings: 12
serving: 1 praline
minutes: { handsOn: 25, total: 85 }
keeps: { fridgeDays: 10, freezes: true, advice: "Wrap singly in parchment and keep cold, as damp air makes them tacky." }
ingredients:
  - { food: pecan, amount: 170, unit: g, prep: halves and pieces }
  - { food: butter, amount: 60, unit: g }
  - { food: allulose, amount: 50, unit: g }
  - { food: erythritol, amount: 90, unit: g }
  - { food: heavy-cream, amount: 100, unit: ml }
  - { food: vanilla, amount: 1, unit: tsp }
  - { food: salt, amount: 2, unit: pinch }
steps:
  - text: Toast the pecans in a heavy saucepan over medium heat for 4 minutes, stirring, and tip them out. Lay a sheet of parchment on a tray.
    uses: [pecan]
  - text: Cook the butter and allulose in the pan for 3 to 4 minutes, until nut brown.
    uses: [butter, allulose]
  - text: Add the cream, standing back, and the erythritol, which is what makes them set. Boil gently for 5 to 7 minutes, stirring, until thick enough to show the bottom of the pan.
    uses: [heavy-cream, erythritol]
  - text: Off the heat, add the pecans, vanilla and salt. Beat for 5 to 8 minutes, until it dulls and the nuts stay suspended. If the butter seeps out, beat in a few drops of hot water.
    uses: [vanilla, salt]
  - text: Drop one spoonful per serving on the paper, taking care as it is scalding hot. Chill for 1 hour.
picture:
  vessel: parchment
  layout: in-rows
  main: praline x7
  table: slate
  cloth: none
  tilt: 40
  zoom: 1.1
