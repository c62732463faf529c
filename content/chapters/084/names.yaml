Cato:
  name: Catō, Catōnis m.
  de: Cato (römischer Staatsmann)
  en: Cato (a Roman statesman)
Scipio:
  name: Scīpiō, Scīpiōnis m.
  de: Scipio
Nasica:
  name: Nāsīca, Nāsīcae m.
  de: Nasica (Scipio Nasica, ein Senator)
  en: Nasica (Scipio Nasica, a senator)
