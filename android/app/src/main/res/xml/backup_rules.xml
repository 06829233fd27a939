<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
  <exclude domain="sharedpref" path="sensitive_info_2f369e457dc238e1.xml" />
  <exclude domain="sharedpref" path="rnsi.key_versions.xml" />
  <exclude domain="sharedpref" path="REACT_NATIVE_CALENDAR_PREFERENCES.xml" />
</full-backup-content>
