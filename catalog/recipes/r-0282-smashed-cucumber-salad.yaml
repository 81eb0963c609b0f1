id: r-0282
title: Smashed Cucumber Salad
summary: Cracked cucumbers whose ragged edges soak up garlic, vinegar and sesame.
categories: [salads, sides]
cuisine: chinese
course: side
meals: [lunch, dinner, snack]
alsoCalled: [pai huang gua, Chinese cucumber salad]
servings: 4
serving: about 120 ml (½ cup)
minutes: { handsOn: 8, total: 25 }
keeps: { fridgeDays: 1, freezes: false, advice: "It sheds water as it sits, so pour that off and add a little more vinegar." }
ingredients:
  - { food: cucumber, amount: 400, unit: g, prep: thin-skinned, eaten: 0.85 }
  - { food: salt, amount: 0.5, unit: tsp, eaten: 0.5 }
  - { food: garlic, amount: 1, unit: clove, prep: minced }
  - { food: vinegar-rice, amount: 1, unit: tbsp }
  - { food: soy-sauce, amount: 2, unit: tsp }
  - { food: sesame-oil, amount: 1, unit: tbsp }
  - { food: red-pepper-flakes, amount: 0.25, unit: tsp }
  - { food: sesame-seed, amount: 1, unit: tsp, prep: toasted }
steps:
  - text: Lay the flat of a heavy knife on the cucumber and strike it until it splits along its length. Scrape out the loose seeds and cut into bite-size pieces.
    uses: [cucumber]
  - text: Toss with the salt in a colander and leave for 15 minutes, then shake dry.
    uses: [salt]
  - text: Mix the garlic, vinegar, soy sauce, sesame oil and red pepper flakes. Turn the cucumber in this dressing and sprinkle with the sesame seeds.
    uses: [garlic, vinegar-rice, soy-sauce, sesame-oil, red-pepper-flakes, sesame-seed]
picture:
  vessel: bowl
  layout: tossed
  base: smashed-cucumber x48
  garnish: [sesame x200, chilli-flakes x200, minced-garlic x40]
  glaze: white
  cloth: rust
  zoom: 1.08
