<?xml version="1.0" encoding="UTF-8"?>
<!--
  Without <expires>, this shows for the link's default duration on any date. End it on the
  dashboard's Alerts page. To show it again, change <identifier>: a repeat is ignored.
-->
<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>sample-1</identifier>
  <sender>alerts@example.edu</sender>
  <sent>2027-01-11T10:41:00-05:00</sent>
  <status>Actual</status>
  <msgType>Alert</msgType>
  <scope>Public</scope>
  <info>
    <category>Met</category>
    <event>Tornado Warning</event>
    <urgency>Immediate</urgency>
    <severity>Extreme</severity>
    <certainty>Observed</certainty>
    <headline>Tornado warning. Take shelter now.</headline>
    <description>This is a sample message for trying Hallbeam.</description>
    <instruction>Move to an interior hallway on the lowest floor. Stay away from windows and glass doors.</instruction>
    <area>
      <areaDesc>Lincoln Campus</areaDesc>
    </area>
  </info>
</alert>
