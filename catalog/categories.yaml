# In the order in which the app shows them. `atLeast` and `mustInclude` are the book's coverage goals:
# a dish counts as included when its words are all in one recipe's title or in one of its other names.
- id: breakfast
  name: Breakfast
  atLeast: 45
  mustInclude:
    [
      pancakes,
      chaffles,
      waffles,
      cheese omelette,
      bacon and eggs,
      egg muffins,
      frittata,
      crustless quiche,
      shakshuka,
      chia pudding,
      granola,
      porridge,
    ]
- id: chicken
  name: Chicken and turkey
  atLeast: 55
  mustInclude:
    [
      Tuscan chicken,
      butter chicken,
      chicken Parmesan,
      Buffalo wings,
      Alfredo,
      tenders,
      fajitas,
      Thai curry,
      chicken and broccoli casserole,
    ]
- id: beef-lamb
  name: Beef and lamb
  atLeast: 50
  mustInclude:
    [
      chili,
      bunless burger,
      cheeseburger casserole,
      meatballs,
      meatloaf,
      zucchini lasagna,
      beef and broccoli,
      stroganoff,
      steak,
      shepherd's pie,
      stuffed peppers,
      lamb chops,
    ]
- id: pork
  name: Pork
  atLeast: 35
  mustInclude: [egg roll in a bowl, pork chops, pulled pork, ribs, sausage and cabbage]
- id: seafood
  name: Fish and seafood
  atLeast: 45
  mustInclude: [salmon with asparagus, shrimp scampi, salmon patties, tuna salad, crusted cod]
- id: vegetarian
  name: Vegetarian mains
  atLeast: 35
  mustInclude: [eggplant Parmesan, saag paneer, tofu, halloumi]
- id: soups
  name: Soups and stews
  atLeast: 30
  mustInclude: [broccoli cheddar, zuppa Toscana, mushroom, chicken soup, bone broth]
- id: salads
  name: Salads
  atLeast: 30
  mustInclude: [Cobb, Caesar, taco, egg, Greek]
- id: sides
  name: Sides
  atLeast: 35
  mustInclude:
    [
      cauliflower mash,
      fried rice,
      mac and cheese,
      zucchini noodles,
      creamed spinach,
      Brussels sprouts,
      coleslaw,
    ]
- id: bread-pizza
  name: Bread and pizza
  atLeast: 25
  mustInclude:
    [
      90-second bread,
      almond loaf,
      cloud bread,
      fathead pizza,
      bagels,
      tortillas,
      crackers,
      biscuits,
      muffins,
    ]
- id: snacks
  name: Snacks
  atLeast: 30
  mustInclude: [devilled eggs, jalapeño poppers, cheese crisps, guacamole, fat bombs]
- id: desserts
  name: Desserts
  atLeast: 45
  mustInclude:
    [
      cheesecake,
      brownies,
      chocolate chip cookies,
      mug cake,
      mousse,
      ice cream,
      lemon bars,
      crème brûlée,
    ]
- id: sauces
  name: Sauces and dips
  atLeast: 25
  mustInclude: [ranch, mayonnaise, hollandaise, pesto, ketchup, barbecue sauce]
- id: drinks
  name: Drinks
  atLeast: 15
  mustInclude: [butter coffee, hot chocolate, smoothie, salted lemonade]
