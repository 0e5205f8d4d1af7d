// Package seed fills a development database with fictional data, dated from today.
package seed

// steps run in this order, each once per database.
var steps = []step{
	{"accounts", seedAccounts},
	{"offices", seedOffices},
	{"staff", seedStaff},
	{"holidays", seedHolidays},
	{"inspections", seedInspections},
	{"content", seedContent},
	{"quiz", seedQuiz},
	{"appeals", seedAppeals},
	{"appointments", seedAppointments},
}

// Logins are the test logins that the dev server prints.
var Logins = []Login{
	{UserEmail, "app: a citizen with a history (any other address starts a new account)"},
	{OfficerEmail, "back office: an officer in Moscow"},
	{FederalOfficerEmail, "back office: an officer of the federal office"},
	{EditorEmail, "back office: an editor"},
	{AdminEmail, "back office: an admin"},
}
