id: r-0077
title: Oven Brisket
summary: Peppery Texas-style brisket, cooked low in foil and then uncovered to form a dark bark.
categories: [beef-lamb]
cuisine: american
course: main
meals: [dinner]
wantsSide: true
alsoCalled: [barbecue brisket, slow-roasted brisket]
servings: 8
serving: about 3 slices with juices
minutes: { handsOn: 20, total: 440 }
keeps: { fridgeDays: 4, freezes: true, advice: "Chill it unsliced, then cut it cold and warm the slices in their juices under foil." }
pan: large roasting pan
ingredients:
  - { food: beef-brisket, amount: 2000, unit: g, prep: with a thin cap of fat }
  - { food: salt, amount: 3, unit: tsp }
  - { food: black-pepper, amount: 1, unit: tbsp, prep: coarsely ground }
  - { food: paprika-smoked, amount: 1.5, unit: tbsp }
  - { food: garlic-powder, amount: 2, unit: tsp }
  - { food: mustard-yellow, amount: 2, unit: tbsp }
  - { food: broth-beef, amount: 200, unit: ml }
  - { food: vinegar-cider, amount: 2, unit: tbsp }
  - { food: pickle-dill, amount: 130, unit: g, prep: sliced }
steps:
  - text: Heat the oven to 140°C (275°F). Note which way the grain of the brisket runs, then smear it with the mustard.
    uses: [beef-brisket, mustard-yellow]
  - text: Mix the salt, pepper, paprika and garlic powder and pat it onto every surface.
    uses: [salt, black-pepper, paprika-smoked, garlic-powder]
  - text: Lay it fat up in the pan, pour the broth and vinegar beside it and seal with two layers of foil. Cook for 5 hours.
    uses: [broth-beef, vinegar-cider]
  - text: Uncover, raise the oven to 160°C (325°F) and cook for about 1 hour, until dark. It is ready when a skewer meets no resistance, near 93°C (200°F).
  - text: Cover again and rest out of the oven for 45 minutes.
  - text: Slice pencil-thick across the grain, moisten with the juices and serve with the pickles.
    uses: [pickle-dill]
picture:
  vessel: round-board
  layout: carved
  main: brisket x7
  tucked: [pickle x6]
  tilt: 47
  table: slate
