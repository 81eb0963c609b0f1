id: r-0420
title: Angels on Horseback
summary: The Victorian savoury of plump oysters broiled in bacon.
categories: [snacks]
cuisine: british
course: snack
meals: [snack]
alsoCalled: [bacon-wrapped oysters]
standsInFor: [oysters on toast]
servings: 4
serving: 3 wrapped oysters
minutes: { handsOn: 15, total: 25 }
keeps: { fridgeDays: 0, freezes: false, advice: "Oysters turn rubbery if reheated, so cook only as many as you need." }
pan: broiler pan with a rack, and soaked toothpicks
ingredients:
  - { food: bacon-drained, amount: 6, unit: slice, prep: halved crosswise }
  - { food: oyster, amount: 12, unit: each }
  - { food: cayenne, amount: 1, unit: pinch }
  - { food: parsley-fresh, amount: 1, unit: tbsp, prep: chopped }
  - { food: lemon, amount: 0.5, unit: each, prep: in wedges }
steps:
  - text: Heat the broiler to high. Fry the bacon over medium heat for 3 minutes, until partly cooked but still floppy, and drain off the fat.
    uses: [bacon-drained]
  - text: Dry the oysters, feeling for bits of shell, and dust with the cayenne. Roll each in bacon and pin with a toothpick.
    uses: [oyster, cayenne]
  - text: Broil on the rack, 10 cm (4 in) from the heat, for 3 minutes a side, until the bacon is crisp and the oysters are firm, opaque and curled at the edges.
  - text: Sprinkle with the parsley and hand round the lemon.
    uses: [parsley-fresh, lemon]
picture:
  vessel: side-plate
  layout: in-rows
  main: angel-on-horseback x7
  tucked: [lemon-wedge x1]
  garnish: [parsley x40]
  table: oak
  cloth: cream
  glaze: navy
  tilt: 48
  zoom: 0.98
