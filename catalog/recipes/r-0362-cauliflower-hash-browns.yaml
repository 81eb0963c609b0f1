id: r-0362
title: Cauliflower Hash Browns
summary: Oven-crisped patties of cauliflower and Cheddar with brown, lacy edges.
categories: [breakfast, sides]
cuisine: american
course: breakfast
meals: [breakfast]
alsoCalled: [cauliflower patties, cauliflower fritters]
standsInFor: [hash browns, potato cakes]
servings: 3
serving: 3 hash browns
minutes: { handsOn: 15, total: 45 }
keeps: { fridgeDays: 3, freezes: true, advice: "Reheat in a hot oven or air fryer, because a microwave leaves them limp." }
pan: large baking sheet
ingredients:
  - { food: avocado-oil, amount: 1, unit: tbsp }
  - { food: cauliflower, amount: 450, unit: g, prep: coarsely grated }
  - { food: cheddar, amount: 90, unit: g, prep: shredded }
  - { food: parmesan, amount: 25, unit: g, prep: grated }
  - { food: egg, amount: 1, unit: each }
  - { food: onion-powder, amount: 0.25, unit: tsp }
  - { food: salt, amount: 0.25, unit: tsp }
  - { food: black-pepper, amount: 0.25, unit: tsp }
  - { food: chives, amount: 2, unit: tsp, prep: snipped }
steps:
  - text: Heat the oven to 210°C (410°F). Line the sheet with parchment and brush it with the oil.
    uses: [avocado-oil]
  - text: Microwave the cauliflower for 4 minutes and cool for 5 minutes. Twist it hard in a clean towel until it stops dripping; this decides how crisp they will be.
    uses: [cauliflower]
  - text: Mix with the Cheddar, Parmesan, egg, onion powder, salt and pepper. Pat into ovals 1 cm (½ in) thick on the sheet, three per serving.
    uses: [cheddar, parmesan, egg, onion-powder, salt, black-pepper]
  - text: Bake for 15 minutes, turn carefully and bake for 7 minutes more, until well browned. Let them firm up for a moment and sprinkle with the chives.
    uses: [chives]
picture:
  vessel: parchment
  table: slate
  layout: overlapped
  main: hash-brown x6
  garnish: [chives x50]
  zoom: 0.85
