Rhodus:
  name: Rhodus, Rhodī f.; locative
  de: Rhodos (eine griechische Insel)
  en: Rhodes (a Greek island)
Miletus:
  name: Mīlētus, Mīlētī f.; locative
  de: Milet (Hafenstadt in Kleinasien)
  en: Miletus (a port in Asia Minor)
