title: Herculēs et leō
topic: Wiederholung | Recap
complete: true
