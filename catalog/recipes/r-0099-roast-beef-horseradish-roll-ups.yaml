id: r-0099
title: Roast Beef Horseradish Roll-Ups
summary: Deli beef rolled round avocado, pickle and watercress with a nose-tingling mayonnaise.
categories: [beef-lamb, snacks]
cuisine: american
course: main
meals: [lunch]
alsoCalled: [roast beef wraps, deli roll-ups]
standsInFor: [roast beef sandwich]
servings: 2
serving: 4 rolls
minutes: { handsOn: 10, total: 10 }
keeps: { fridgeDays: 1, freezes: false, advice: "Pack them snugly, seam down, with an ice pack if they are going to work with you." }
ingredients:
  - { food: mayonnaise, amount: 4, unit: tbsp }
  - { food: horseradish, amount: 1, unit: tbsp, prep: squeezed dry }
  - { food: mustard-dijon, amount: 1, unit: tsp }
  - { food: black-pepper, amount: 1, unit: pinch }
  - { food: beef-roast-deli, amount: 280, unit: g }
  - { food: watercress, amount: 30, unit: g }
  - { food: avocado, amount: 100, unit: g, prep: cut into strips }
  - { food: pickle-dill, amount: 40, unit: g, prep: cut into matchsticks }
steps:
  - text: Blend the mayonnaise, horseradish, mustard and pepper with a fork.
    uses: [mayonnaise, horseradish, mustard-dijon, black-pepper]
  - text: Arrange the beef in four stacks per serving, doubling up the slices to cover any holes. Spread each thinly with the mayonnaise.
    uses: [beef-roast-deli]
  - text: Lay watercress across a short end with its leaves poking out, and add avocado and pickle.
    uses: [watercress, avocado, pickle-dill]
  - text: Roll up snugly and rest each on its seam. Any spare mayonnaise is for dipping.
picture:
  vessel: board
  layout: lined
  main: beef-roll-up x5
  tilt: 44
  table: marble
