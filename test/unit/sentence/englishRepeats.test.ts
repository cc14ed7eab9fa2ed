import { testSentences } from './sentenceTable';

describe('English repeats at an interval', () => {
  testSentences(`
    water plants every other day | water plants | 2 day from 01-09 09:00
    team sync every other Tuesday at 10 | team sync | 14 day from 01-12 10:00
    meditate for 10 minutes every morning | meditate for 10 minutes | 1 day from 01-08 09:00
    vitamins every day at 8 starting Monday | vitamins | 1 day from 01-11 08:00
    every 2 weeks on Friday pay the cleaner | pay the cleaner | 14 day from 01-08 09:00
    walk the dog each evening at 6 | walk the dog | 1 day from 01-07 18:00
    flashcards every night at 9:30 | flashcards | 1 day from 01-07 21:30
    daily standup at 9:30 | standup | 1 day from 01-08 09:30
    change the water filter every 30 days | change the water filter | 30 day from 02-06 09:00
    pack lunches every night | pack lunches | 1 day from 01-07 20:00
    stand up and stretch every half hour | stand up and stretch | 30 min from 01-07 10:50
  `);
});

describe('English repeats by a calendar rule', () => {
  testSentences(`
    stand-up on weekdays at 9:30 | stand-up | workdays from 01-08 09:30
    Pay rent on the 1st of every month | Pay rent | monthly 1 from 02-01 09:00
    gym every mon, wed and fri at 7am | gym | weekdays 135 from 01-08 07:00
    trash night every Thursday evening | trash night | weekdays 4 from 01-07 20:00
    Yoga Tuesdays and Thursdays 6:30 pm | Yoga | weekdays 24 from 01-07 18:30
    invoice clients on the last day of each month | invoice clients | monthly 31 from 01-31 09:00
    standup Mon-Fri 9:15am | standup | weekdays 12345 from 01-08 09:15
    backup laptop weekly on Sunday at 9pm | backup laptop | weekdays 7 from 01-10 21:00
    soccer practice every Saturday morning at 9 | soccer practice | weekdays 6 from 01-09 09:00
    pay credit card monthly on the 15th | pay credit card | monthly 15 from 01-15 09:00
    office hours every Wednesday 2-4pm | office hours | weekdays 3 from 01-13 14:00
    school run weekdays 8:10 | school run | workdays from 01-08 08:10
    walk every day except Sunday at 7am | walk | weekdays 123456 from 01-08 07:00
    brunch on weekends at 11 | brunch | weekdays 67 from 01-09 11:00
    study group Sundays at 3 | study group | weekdays 7 from 01-10 15:00
    take out recycling every Monday night | take out recycling | weekdays 1 from 01-11 20:00
    timesheet every Friday at 4:45 PM | timesheet | weekdays 5 from 01-08 16:45
    Spanish practice every weekday at 7pm | Spanish practice | workdays from 01-07 19:00
    mortgage every month on the 28th | mortgage | monthly 28 from 01-28 09:00
  `);
});

describe('English repeats with an end or a daily window', () => {
  testSentences(`
    take pills daily at 8am for 7 days | take pills | 1 day from 01-08 08:00 to 01-14 23:59
    drink water every 2 hours until 6pm | drink water | 2 hour from 01-07 12:20 to 01-07 18:00
    stretch every 45 min from 9am to 5pm | stretch | 45 min from 01-07 10:30 within 09:00-17:00
    take antibiotics every 8 hours for 5 days | take antibiotics | 8 hour from 01-07 18:20 to 01-12 10:20
    eye drops hourly between 8am and 8pm | eye drops | 1 hour from 01-07 11:00 within 08:00-20:00
    physio exercises every day until Feb 1 | physio exercises | 1 day from 01-08 09:00 to 02-01 23:59
    pay the nanny every Friday until June | pay the nanny | weekdays 5 from 01-08 09:00 to 06-30 23:59
    eye drops daily until Monday at 8am | eye drops | 1 day from 01-08 08:00 to 01-11 23:59
  `);
});
