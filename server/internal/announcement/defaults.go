package announcement

import (
	"strings"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

const defaultLeadDays = 2

// getDefaultTemplates returns the texts of a company that has not edited them.
func getDefaultTemplates(company model.Company) contract.MessageTemplates {
	// Braces in the name would be read as a placeholder.
	name := strings.NewReplacer("{", "(", "}", ")").Replace(company.Name)
	if company.Language == contract.LanguageEN {
		return buildEnglishTemplates(name)
	}
	return buildDutchTemplates(name)
}

func buildDutchTemplates(companyName string) contract.MessageTemplates {
	greeting, closing := "Beste {relation},\n\n", "\n\nMet vriendelijke groet,\n"+companyName
	return contract.MessageTemplates{
		Announcement: contract.MessageTexts{
			EmailSubject: "Wij komen op {date}",
			EmailBody:    greeting + "Op {date} (week {week}) komen wij bij u langs voor: {object}. Wilt u zorgen dat wij overal bij kunnen?" + closing,
			SMSBody:      "Beste {relation}, op {date} komen wij langs voor: {object}. Groet, " + companyName,
		},
		Moved: contract.MessageTexts{
			EmailSubject: "Onze afspraak is verplaatst naar {date}",
			EmailBody:    greeting + "Ons bezoek voor {object} is verplaatst naar {date} (week {week}). Komt dat niet uit? Laat het ons weten." + closing,
			SMSBody:      "Beste {relation}, ons bezoek voor {object} is verplaatst naar {date}. Groet, " + companyName,
		},
		Cancelled: contract.MessageTexts{
			EmailSubject: "Onze afspraak van {date} vervalt",
			EmailBody:    greeting + "Ons bezoek van {date} voor {object} gaat niet door. Onze excuses voor het ongemak." + closing,
			SMSBody:      "Beste {relation}, ons bezoek van {date} voor {object} gaat niet door. Groet, " + companyName,
		},
	}
}

func buildEnglishTemplates(companyName string) contract.MessageTemplates {
	greeting, closing := "Dear {relation},\n\n", "\n\nKind regards,\n"+companyName
	return contract.MessageTemplates{
		Announcement: contract.MessageTexts{
			EmailSubject: "We are coming on {date}",
			EmailBody:    greeting + "We will visit you on {date} (week {week}) for: {object}. Please make sure that we have access." + closing,
			SMSBody:      "Dear {relation}, we will visit on {date} for: {object}. Regards, " + companyName,
		},
		Moved: contract.MessageTexts{
			EmailSubject: "Our visit has moved to {date}",
			EmailBody:    greeting + "Our visit for {object} has moved to {date} (week {week}). Please let us know if that does not suit you." + closing,
			SMSBody:      "Dear {relation}, our visit for {object} has moved to {date}. Regards, " + companyName,
		},
		Cancelled: contract.MessageTexts{
			EmailSubject: "Our visit on {date} is cancelled",
			EmailBody:    greeting + "Our visit on {date} for {object} is cancelled. We apologize for the inconvenience." + closing,
			SMSBody:      "Dear {relation}, our visit on {date} for {object} is cancelled. Regards, " + companyName,
		},
	}
}
