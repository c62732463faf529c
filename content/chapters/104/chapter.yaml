title: Catilīna
topic: Wiederholung | Recap
complete: true
