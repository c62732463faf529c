Sabinus:
  adj: Sabīnus, Sabīna, Sabīnum
  de: sabinisch, Sabiner
  en: Sabine
