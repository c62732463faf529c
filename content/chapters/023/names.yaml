Narcissus:
  name: Narcissus, Narcissī m.
  de: Narziss
  en: Narcissus
Echo:
  name: Ēchō, Ēchūs f.
  de: Echo
  forms: { nom sg: Ēchō, gen sg: Ēchūs }
