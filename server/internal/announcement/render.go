package announcement

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
	"zeemplan/server/internal/textnorm"
)

var (
	placeholderPattern = regexp.MustCompile(`\{[^{}\n]*\}`)
	knownPlaceholders  = []string{"{relation}", "{date}", "{week}", "{object}"}
	weekdayNames       = map[contract.Language][7]string{
		contract.LanguageNL: {"maandag", "dinsdag", "woensdag", "donderdag", "vrijdag", "zaterdag", "zondag"},
		contract.LanguageEN: {"Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"},
	}
)

// placeholderValues are what a template is filled with.
type placeholderValues struct {
	relationName string
	date         calendar.Date
	objectLabels []string
}

// renderTexts fills the placeholders in one pass, so a value that looks like one stays text.
func renderTexts(texts contract.MessageTexts, values placeholderValues, language contract.Language) contract.MessageTexts {
	_, week := values.date.ISOWeek()
	replacer := strings.NewReplacer(
		"{relation}", textnorm.CollapseSpace(values.relationName),
		"{date}", weekdayNames[language][values.date.Weekday()-1]+" "+values.date.FormatLong(string(language)),
		"{week}", strconv.Itoa(week),
		"{object}", textnorm.CollapseSpace(strings.Join(values.objectLabels, ", ")),
	)
	return contract.MessageTexts{
		EmailSubject: replacer.Replace(texts.EmailSubject),
		EmailBody:    replacer.Replace(texts.EmailBody),
		SMSBody:      replacer.Replace(texts.SMSBody),
	}
}

func buildMessage(company model.Company, channel contract.Channel, recipient string, texts contract.MessageTexts) outbox.Message {
	message := outbox.Message{
		CompanyID: company.ID,
		// The log, read under lockCompanyMessages, is what prevents duplicates.
		DeduplicationKey: "announcement:" + database.NewID().String(),
		Channel:          channel,
		Recipient:        recipient,
		SenderName:       company.Name,
		Body:             texts.SMSBody,
	}
	if channel == contract.ChannelEmail {
		message.ReplyTo, message.Subject, message.Body = company.ReplyToEmail, texts.EmailSubject, texts.EmailBody
	}
	return message
}

func listUnknownPlaceholders(texts ...string) []string {
	unknown := []string{}
	for _, placeholder := range placeholderPattern.FindAllString(strings.Join(texts, "\n"), -1) {
		if !slices.Contains(knownPlaceholders, placeholder) && !slices.Contains(unknown, placeholder) {
			unknown = append(unknown, placeholder)
		}
	}
	return unknown
}

// checkTexts records the errors of the texts that channel uses; path is their field's name.
func checkTexts(fieldErrors *apperror.FieldErrors, path string, texts contract.MessageTexts, channel contract.Channel) {
	if channel == contract.ChannelSMS {
		checkText(fieldErrors, path+".smsBody", texts.SMSBody)
		return
	}
	checkText(fieldErrors, path+".emailSubject", texts.EmailSubject)
	checkText(fieldErrors, path+".emailBody", texts.EmailBody)
}

func checkText(fieldErrors *apperror.FieldErrors, field, text string) {
	if strings.TrimSpace(text) == "" {
		fieldErrors.Add(field, "required", "must not be blank")
	}
	if unknown := listUnknownPlaceholders(text); len(unknown) > 0 {
		fieldErrors.Add(field, "unknown_placeholder", "must use only %v, got %v", knownPlaceholders, unknown)
	}
}
