id: r-0322
title: Blistered Padrón Peppers
summary: The tapas-bar plate of small green peppers, scorched in olive oil and well salted.
categories: [sides, snacks]
cuisine: spanish
course: side
meals: [lunch, dinner, snack]
alsoCalled: [pimientos de Padrón, shishito peppers, Padron peppers]
servings: 4
serving: about 10 peppers
minutes: { handsOn: 8, total: 8 }
keeps: { fridgeDays: 0, freezes: false, advice: "They collapse as they cool, so eat them hot." }
pan: 30 cm (12 in) heavy skillet
ingredients:
  - { food: pepper-padron, amount: 300, unit: g, prep: or shishito peppers }
  - { food: olive-oil, amount: 2, unit: tbsp }
  - { food: salt, amount: 0.5, unit: tsp }
steps:
  - text: Dry the peppers and prick each one with a knife tip so that it cannot burst. Leave the stems on as handles.
    uses: [pepper-padron]
  - text: Heat the oil over high heat until it shimmers. Add the peppers in one layer and leave for 1 minute, until the skins whiten and blister.
    uses: [olive-oil]
  - text: Toss and cook for 3 to 4 minutes more, until slumped and charred in patches. Tip onto a plate and sprinkle with the salt.
    uses: [salt]
picture:
  vessel: pasta-bowl
  layout: mounded
  base: padron-pepper x26
  garnish: [flaky-salt x200]
  glaze: terracotta
  table: oak
  cloth: cream
