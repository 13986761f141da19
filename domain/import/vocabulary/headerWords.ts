/**
 * By concept, words without accents in the seven message languages. Plurals in `s` and compounds
 * of these words need no entry. No field reads a column with an `other` word.
 */
export const HEADER_WORDS = {
	filler: `of the a in is for and or utc full display primary main your so far already fully still yet original sales signed
		der die das bereits noch zu de du des d l la le deja del el en por ya di da della dell il gia
		van het te nog reeds do em ja`,
	client: `client customer cust debtor payer recipient buyer partner kunde kunden kundin auftraggeber empfanger empfaenger
		debitor destinataire tiers cliente deudor destinatario receptor committente cessionario intestatario
		klant debiteur relatie opdrachtgever afnemer tomador sacado entidade`,
	company: `company business organization organisation firma firmen unternehmen societe entreprise raison sociale
		empresa razon social ragione azienda ditta denominazione bedrijf razao`,
	contact: 'contact kontakt contacto contatto contato',
	account: 'account konto compte cuenta conto rekening conta',
	name: 'name who nom nombre nome nominativo naam',
	to: 'to an aan',
	by: 'by',
	invoice: `invoice inv document doc transaction txn rechnung re rg beleg dokument facture piece factura fra documento
		fattura factuur fatura nf nfe`,
	billed:
		'bill billed billing invoiced charged facturation facturado fatturato gefactureerd faturado',
	number: 'number num no nr n nummer numero nro folio',
	id: 'id code codigo codice',
	reference: 'reference ref referenz referencia riferimento rif referentie kenmerk',
	order: 'po order purchase bestell bestellung commande bon pedido ordine encomenda',
	date: 'date dated dt on at when datum am bis fecha data op',
	last: 'last latest letzte letzter dernier ultimo laatste',
	issue: `issue issued raised posting ausstellung ausgestellt gestellt emission emise emision expedicion emissione emessa emissao`,
	sent: 'sent versendet gesendet envoi envoyee enviada envio inviata verzonden verstuurd',
	created: 'created creation erstellt creacion creazione aangemaakt criacao',
	due: `due deadline maturity fallig faellig falliger falligkeit faelligkeit echeance limite vencimiento vence vto
		scadenza verval vervalt uiterste vencimento venc`,
	terms:
		'term ziel frist bedingungen conditions delai condiciones plazo termini condizioni termijn prazo condicoes',
	promise: `promise promised zusage zugesagt promesse promesa prometida promessa toegezegd`,
	period: 'day month week age aging ageing tage jour mois dia giorni dagen',
	overdue:
		'overdue late past over arrears uberfallig retard echu vencido scaduto achterstallig atraso',
	current: 'current older future not nicht non courant corriente corrente',
	amount:
		'amount amt sum value betrag summe montant somme importe monto valor importo valore bedrag montante',
	price:
		'price fee charge honorar preis prix honoraires precio honorarios prezzo compenso prijs preco',
	total: 'total tot gesamt totale totaal',
	grand: 'grand final end',
	gross: `gross including included inclusive incl inc with after brutto inklusive inkl mit ttc avec incluse comprise
		incluido con bruto lordo inclusa ivato inclusief com`,
	net: `net subtotal sub excluding excluded exclusive excl ex without before pre plus taxable untaxed netto exklusive exkl zzgl ohne
		zwischensumme ht hors sous neto sin base imponible imponibile esclusa exclusief subtotaal liquido iliquido sem incidencia`,
	tax: `tax taxes vat gst hst pst qst cgst sgst igst mwst ust steuer umsatzsteuer mehrwertsteuer tva taxe iva igic impuesto imposta btw imposto`,
	rate: 'rate percent percentage pct satz taux tasa aliquota tarief taxa',
	surcharge: `expense shipping postage materials extras disbursement surcharge interest spesen auslagen reisekosten mahngebuhr
		frais debours gastos suplidos spese cassa rivalsa bollo onkosten reiskosten despesas`,
	deduction: `discount withholding withheld deduction deducted tds wht cis rabatt skonto remise escompte descuento retencion irpf
		sconto ritenuta korting desconto retencao`,
	line: 'line item position ligne linea riga regel linha',
	currency: 'currency curr ccy cur wahrung waehrung devise monnaie moneda divisa valuta munt moeda',
	paid: `paid received recd rcvd settled collected cleared bezahlt bezahlter gezahlt gezahlter erhalten beglichen eingang
		paye payee regle reglee encaisse recu pagado pagada cobrado cobrada recibido pagato pagata incassato saldato
		betaald ontvangen voldaan pago paga recebido liquidado`,
	payment: `payment pmt check cheque chq receipt settlement zahlung zahlungen zahl paiement reglement encaissement cobro pagamento pagamenti incasso
		betaling betalingen betaal recebimento`,
	deposit:
		'deposit advance prepaid anzahlung acompte anticipo acconto aanbetaling adiantamento sinal',
	payable: 'payable pay zahlbar zahlen pagar cobrar pagare incassare dovuto betalen receber',
	balance: `balance bal outstanding open remaining remainder residual left unpaid owed owing owes offen offener ausstehend rest
		saldo reste restant solde impaye pendiente adeudado restante residuo rimanente aperto openstaand resterend
		aberto pendente divida`,
	credit: `credit credited writeoff write written off gutschrift gutgeschrieben haben avoir abono haber credito avere gecrediteerd`,
	debit: 'debit soll debe dare debet debito',
	void: 'void voided cancelled canceled storniert annule annulee anulado anulada annullata geannuleerd',
	status: 'status statut etat estado estatus situacion stato situacao',
	state: 'state',
	type: 'type kind typ art tipo soort',
	email: 'email mail e courriel correo electronico',
	address: 'address adresse direccion indirizzo adres endereco morada',
	notes: `note memo comment remark notiz notizen bemerkung bemerkungen anmerkung kommentar remarque commentaire
		nota observaciones comentario osservazioni opmerking opmerkingen notitie observacoes obs`,
	private: 'private internal',
	description:
		'description desc detail beschreibung libelle designation descripcion descrizione omschrijving descricao',
	other: `project job work service product subject title category class tag quantity qty hour hrs miles mileage unit cost cents
		adjustment exchange home foreign running method mode via phone mobile fax city country region zip postal postcode year
		quarter reminder chased disputed viewed planned expected start template url link estimate quote profit commission rep person
		projekt leistung betreff kategorie menge anzahl stunden weise mahnung mahnstufe telefon ort plz land strasse jahr monat
		projet objet prestation quantite heures moyen relance telephone ville pays annee
		proyecto concepto servicio cantidad horas forma metodo telefono ciudad pais nif cif serie
		progetto oggetto quantita ore modalita partita fiscale citta anno sdi
		onderwerp aantal uren wijze methode herinnering telefoon plaats jaar kwartaal
		projeto servico quantidade telefone cidade cnpj cpf contribuinte ano`,
};

/** What a word in a column name means. */
export type Concept = keyof typeof HEADER_WORDS | 'unknown';

/** Lower-case phrases that mean something else than their words, with the words that replace them. */
export const HEADER_PHRASES: [RegExp, string][] = [
	[/^(no|nr|n°|#)\.?$/, 'id number'],
	[/\d(st|nd|rd|th)\b/, ''],
	[/late (fee|charge)s?/, 'surcharge'],
	[/ritenuta d\W?i? ?acconto/, 'withholding'],
	[/expected payment/, 'promised'],
	[/(balance|rest|remainder) (paid|received)/, 'payment'],
	[/#|\bn\.o\b/, 'number'],
	[/\b(yes\/no|[yjos]\/n)\b/, ''],
	[/\bmw st\b/, 'vat'],
	[/\+ ?(?=vat|gst|tax|iva)|\bs\/ ?(?=iva)/, 'without'],
	[/\bc\/ ?(?=iva)/, 'with'],
	[/(?<!\d ?)%/, 'percent'],
	[/\bo\/s\b/, 'outstanding'],
	[/dû|(?<=montant |total )du$|zahlbar bis/, 'due'],
	[/(^|[\s_])[aà][\s_](payer|r[eé]gler)/, 'payable'],
	[/te ontvangen|not paid|to be paid/, 'outstanding'],
	[/nota fiscal/, 'invoice'],
	[/tax (point|date)/, 'issued'],
	[/(?<=terms?|ziel|termijn)\W+(in )?(days|tagen?|dagen)/, ''],
];
