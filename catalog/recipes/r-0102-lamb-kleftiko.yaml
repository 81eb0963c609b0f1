id: r-0102
title: Lamb Kleftiko
summary: Lamb sealed in paper with lemon, garlic and oregano and baked until it collapses.
categories: [beef-lamb]
cuisine: greek
course: main
meals: [dinner]
wantsSide: true
alsoCalled: [Greek slow-cooked lamb, lamb in parchment]
servings: 6
serving: a sixth of the lamb with its vegetables and juices
minutes: { handsOn: 20, total: 360 }
keeps: { fridgeDays: 4, freezes: true, advice: "Shred leftovers into the juices before chilling, and roast them uncovered for crisp edges." }
pan: deep roasting pan, parchment and foil
ingredients:
  - { food: lamb-leg, amount: 1400, unit: g, prep: cut into one chunk per serving }
  - { food: garlic, amount: 5, unit: clove, prep: sliced }
  - { food: lemon-juice, amount: 3, unit: tbsp }
  - { food: olive-oil, amount: 2, unit: tbsp }
  - { food: oregano-dried, amount: 1, unit: tbsp }
  - { food: salt, amount: 2, unit: tsp }
  - { food: black-pepper, amount: 0.5, unit: tsp }
  - { food: bell-pepper-green, amount: 120, unit: g, prep: cut into wide strips }
  - { food: tomato, amount: 130, unit: g, prep: quartered }
  - { food: bay-leaf, amount: 2, unit: each }
  - { food: parsley-fresh, amount: 1, unit: tbsp, prep: chopped }
steps:
  - text: Stab the lamb all over and push the garlic into the holes. Rub with the lemon juice, oil, oregano, salt and black pepper and refrigerate for 2 hours.
    uses: [lamb-leg, garlic, lemon-juice, olive-oil, oregano-dried, salt, black-pepper]
  - text: Heat the oven to 160°C (325°F). Line the pan with a cross of foil and then of parchment, with plenty hanging over.
  - text: Put in the bell pepper, tomato and bay leaves, then the lamb and all its marinade. Gather the paper and crimp the foil so that no steam can escape.
    uses: [bell-pepper-green, tomato, bay-leaf]
  - text: Bake for 3 hours without peeking.
  - text: Open the parcel, minding the steam; the meat should yield to a spoon. Baste and brown at 220°C (425°F) for 15 minutes.
  - text: Discard the bay and serve from the paper, sprinkled with the parsley.
    uses: [parsley-fresh]
picture:
  vessel: gratin-dish
  layout: dotted
  main: lamb-hunk x3
  base: green-pepper-chunk x36
  tucked: [tomato-dice x8, tomato-dice x8]
  garnish: [parsley x80, oregano x60]
  glaze: white
  table: walnut
  cloth: blue
  zoom: 0.97
