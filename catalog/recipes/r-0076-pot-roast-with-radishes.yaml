id: r-0076
title: Pot Roast with Radishes
summary: A slow chuck roast in its own gravy, with radishes that cook as mild as new potatoes.
categories: [beef-lamb]
cuisine: american
course: main
meals: [dinner]
alsoCalled: [Yankee pot roast, braised chuck roast]
standsInFor: [pot roast with potatoes]
servings: 6
serving: a sixth of the beef, vegetables and gravy
minutes: { handsOn: 25, total: 240 }
keeps: { fridgeDays: 4, freezes: true, advice: "The beef and gravy freeze well, but eat the radishes first, as they go spongy." }
pan: 6 litre (6 quart) Dutch oven
ingredients:
  - { food: beef-chuck, amount: 1400, unit: g, prep: in one piece }
  - { food: salt, amount: 2, unit: tsp }
  - { food: black-pepper, amount: 1, unit: tsp }
  - { food: avocado-oil, amount: 1, unit: tbsp }
  - { food: onion, amount: 110, unit: g, prep: cut into wedges }
  - { food: garlic, amount: 3, unit: clove, prep: crushed }
  - { food: tomato-paste, amount: 1, unit: tbsp }
  - { food: broth-beef, amount: 450, unit: ml }
  - { food: thyme-fresh, amount: 6, unit: sprig }
  - { food: radish, amount: 550, unit: g, prep: trimmed }
  - { food: celery, amount: 160, unit: g, prep: cut into chunks }
  - { food: carrot, amount: 100, unit: g, prep: cut into chunks }
  - { food: xanthan, amount: 0.5, unit: tsp }
  - { food: parsley-fresh, amount: 2, unit: tbsp, prep: chopped }
steps:
  - text: Heat the oven to 150°C (300°F). Rub the roast with the salt and pepper and sear it in the oil over medium-high heat for 5 minutes a side. Hoist it out.
    uses: [beef-chuck, salt, black-pepper, avocado-oil]
  - text: Brown the onion for 3 minutes, then stir in the garlic and tomato paste. Add the broth and thyme, return the beef and bring to a simmer.
    uses: [onion, garlic, tomato-paste, broth-beef, thyme-fresh]
  - text: Cover and cook in the oven for 2 hours 15 minutes.
  - text: Turn the meat and bury the radishes, celery and carrots around it. Cover again for 1 hour, until the beef gives way under a spoon.
    uses: [radish, celery, carrot]
  - text: Move the meat and vegetables to a platter and remove the thyme stems. Whisk the xanthan, a dusting at a time, into the boiling juices for 2 minutes.
    uses: [xanthan]
  - text: Break the beef into chunks, flood with the gravy and add the parsley.
    uses: [parsley-fresh]
picture:
  vessel: dutch-oven
  layout: stewed
  sauce: brown-stew
  main: pot-roast x6
  mix: [roasted-radish x16, carrot-chunk x10, celery-slice x10]
  topping: [thyme x2]
  garnish: [parsley x80]
  glaze: terracotta
  table: slate
