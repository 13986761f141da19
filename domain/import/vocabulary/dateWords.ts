// Words without accents, in English, German, French, Spanish, Italian, Dutch and Portuguese.

export const MONTH_NAMES = [
	'jan january januar janner janv janvier ene enero gen gennaio januari janeiro',
	'feb february februar fev fevr fevrier febrero febbraio februari fevereiro',
	'mar march marz maerz mrz mars marzo mrt maart marco',
	'apr april avr avril abr abril aprile',
	'may mai mayo mag maggio mei maio',
	'jun june juni juin junio giu giugno junho',
	'jul july juli juil juill juillet julio lug luglio julho',
	'aug august aou aout ago agosto augustus',
	'sep sept september septembre septiembre set setiembre settembre setembro',
	'oct october okt oktober octobre octubre ott ottobre out outubro',
	'nov november novembre noviembre novembro',
	'dec december dez dezember decembre dic diciembre dicembre dezembro',
].map((names) => names.split(' '));

/** Ordinal suffixes, connecting words and weekdays. */
export const IGNORED_DATE_WORDS = new Set(
	`st nd rd th er of the de del le den
	mon tue tues wed thu thur thurs fri sat sun monday tuesday wednesday thursday friday saturday sunday
	mo di mi do fr sa so montag dienstag mittwoch donnerstag freitag samstag sonntag
	lun mer jeu ven sam dim lundi mardi mercredi jeudi vendredi samedi dimanche
	mie jue vie sab dom lunes martes miercoles jueves viernes sabado domingo
	lunedi martedi mercoledi giovedi venerdi sabato domenica
	maandag dinsdag woensdag donderdag vrijdag zaterdag zondag
	segunda terca quarta quinta sexta feira`.split(/\s+/),
);
